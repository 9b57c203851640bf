// Beside a longitude, O is ouest or oeste in French, Spanish and Portuguese, but Ost or oost in German and
// Dutch.
import { excerpt, wordTable, wordsOf } from '../../words.js';
import { cellText, sampleRows } from '../table/cells.js';

const LETTER_O = /(^|[^a-z])o(?![a-z])/gi;

// Header words that betray a file's language.
const sideInLanguage = wordTable({
  east: `länge, laenge, längengrad, breite, breitengrad, koordinaten, fläche, größe, kultur, bauer, dorf,
    lengte, lengtegraad, breedte, breedtegraad, coördinaten, oppervlakte, naam`,
  west: `longitude, longitud, longitudine, coordonnées, coordenadas, nom, nombre, nome, producteur, productor,
    produtor, superficie, culture, cultivo, cultura, parcelle, parcela`,
});

/** A column that has W has no other letter for west, and likewise for E. */
function sideByColumn(table, column) {
  const text = sampleRows(table, column).map(({ cells }) => cellText(cells[column]).slice(0, 60)).join(' ');
  const letters = new Set(text.toUpperCase().split(/[^A-Z]+/));
  if (letters.has('W') === letters.has('E')) return null;
  return letters.has('W') ? 'east' : 'west';
}

function sideByLanguage(table) {
  const sides = table.headers.flatMap(wordsOf).map(sideInLanguage);
  // "Longitude" is at home in any file.
  return ['east', 'west'].find((side) => sides.includes(side)) ?? null;
}

/** Makes the function that writes a column's O as E or W. It returns null while nobody knows which. */
export const letterOSpeller = (table, column, choices, questions) => (text) => {
  if (text.search(LETTER_O) === -1) return text;
  const side = questions.answerTo('letterO', () => ({
    choice: 'letterO',
    header: table.headers[column],
    example: excerpt(text),
    readings: { east: 'E', west: 'W' },
    answer: choices.letterO ?? sideByColumn(table, column) ?? sideByLanguage(table),
  }));
  return side && text.replace(LETTER_O, side === 'east' ? '$1E' : '$1W');
};
