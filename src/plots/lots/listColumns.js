import { plotIdKey } from '../farm/plotIds.js';
import { readHeader } from '../formats/table/readHeader.js';
import { wordTable, wordsOf } from '../words.js';
import { isNumeric } from './codeIndex.js';

/** In place of a column: the list is a run of codes, several to a line. */
export const EVERY_CELL = 'all';

const ROWS_SEEN = 200;
const MAX_TITLE_ROWS = 40;
const MAX_LIST_COLUMNS = 100;
const KINDS = { member_id: 'member', plot_id: 'plot' };

const isHeadingWord = wordTable({
  heading: `id, ids, code, codes, código, códigos, kode, no, nr, number, numéro, número, nomor, member, members,
    membre, membres, socio, socios, membro, anggota, farmer, farmers, producteur, producteurs, petani, plot, plots,
    parcelle, parcelles, parcela, list, liste, lista`,
});

export const hasHeadingWord = (text) => wordsOf(text).some(isHeadingWord);

const kindOf = (header) => KINDS[readHeader(header).field];

/** The place of the header among the rows, or -1. It comes before any row that lists a known code. */
function headerPlace(rows, index) {
  const top = rows.slice(0, MAX_TITLE_ROWS)
    .map(({ cells }) => cells.slice(0, MAX_LIST_COLUMNS).filter(Boolean));
  // A title may hold a number that is also a member's.
  const firstCode = top.findIndex((cells) => cells.some((cell) => index.has(cell) && !isNumeric(cell)));
  const above = firstCode === -1 ? top : top.slice(0, firstCode);
  const named = above.findIndex((cells) => cells.some(kindOf));
  if (named !== -1) return named;
  const width = Math.max(...top.map((cells) => cells.length));
  // Alone on its line, a name may be a member who has no ID.
  const isHeading = (cells) => cells.some(hasHeadingWord) || (width > 1 && cells.length === width);
  const firstData = above.findIndex((cells) => cells.some(isNumeric));
  return above.slice(0, firstData === -1 ? above.length : firstData)
    .findLastIndex((cells) => isHeading(cells) && !/\d/.test(cells.join()));
}

const shapeOf = (code) => plotIdKey(code).replace(/\d+/g, '9');

const knownShare = ({ known, cells }) => known.length / cells.length;

const mayCountRows = ({ header, cells }) => /^n[or]\.?$/i.test(header)
  || (cells.length > 1 && cells.slice(0, 5).every((cell, at) => cell === String(at + 1)));

function likeliestColumn(columns, { hasHeader, rowCount }) {
  const named = columns.filter((column) => column.kind).sort((a, b) => b.known.length - a.known.length);
  // A plot ID says more than its member's, unless the column holds other numbers than the register does.
  const plots = named.find((column) => column.kind === 'plot' && knownShare(column) > 0.5);
  if (named.length > 0) return (plots ?? named[0]).value;
  if (columns.length < 2) return columns[0]?.value ?? 0;

  const knownCodes = columns.flatMap(({ known }) => known);
  const shapes = new Set(knownCodes.filter((code) => !isNumeric(code)).map(shapeOf));
  const lettered = columns.filter(({ cells }) => cells.some((cell) => shapes.has(shapeOf(cell))));
  if (!hasHeader && (rowCount === 1 || lettered.length > 1)) return EVERY_CELL;
  if (lettered.length > 0) return lettered.length === 1 ? lettered[0].value : null;
  // Weights and row numbers can pass for numbered members, so a column needs both the look and a clear lead.
  const likely = columns.find(({ header, cells }) => (
    hasHeader ? hasHeadingWord(header) : cells.some(isNumeric)
  ));
  const leads = likely && !mayCountRows(likely)
    && columns.every((other) => other === likely || knownShare(likely) > 2 * knownShare(other));
  return leads ? likely.value : null;
}

/**
 * Finds a list's header, if it has one, and the column of its codes: null when that would be a guess.
 * @returns {{headerRow: number, columns: object[], column: ?(number|string)}} `headerRow` is 0 for none
 */
export function findListColumns(rows, index) {
  const place = headerPlace(rows, index);
  const headers = rows[place]?.cells ?? [];
  const seen = rows.slice(place + 1, place + 1 + ROWS_SEEN);
  const width = Math.max(...seen.map(({ cells }) => cells.length), headers.length);
  const columns = Array.from({ length: Math.min(width, MAX_LIST_COLUMNS) }, (_, value) => {
    const header = headers[value] ?? '';
    const cells = seen.map((row) => row.cells[value]).filter(Boolean);
    const kind = kindOf(header);
    const known = cells.filter((code) => index.holdersOf({ code, kind }).length > 0);
    return {
      value, header, kind, cells, known,
    };
  }).filter(({ cells, kind }) => cells.length > 0 || kind);
  // A lone heading over several columns may well stand over a run of codes.
  const hasHeader = headers.filter(Boolean).length > 1 || (headers.length > 0 && columns.length < 2);
  const candidates = hasHeader ? columns : columns.map((column) => ({ ...column, kind: undefined }));
  return {
    headerRow: rows[place]?.row ?? 0,
    columns,
    column: likeliestColumn(candidates, { hasHeader, rowCount: seen.length }),
  };
}
