import { placeText } from '../src/plots/geometry/coordinates.js';
import { excerpt } from '../src/plots/words.js';
import { counted } from './terminal.js';

const WORDS_SHOWN = 10;

const placeInWords = (place) => `latitude, longitude ${placeText(place)}`;

/** For each choice with two answers, its option, and how to say what the example means under an answer. */
const EITHER = {
  pairOrder: ['--pair-order', placeInWords],
  pointOrder: ['--point-order', placeInWords],
  letterO: ['--letter-o', String],
  decimalMark: ['--decimal-mark', String],
  dateOrder: ['--date-order', (time) => new Date(time).toISOString().slice(0, 10)],
};

const WORDS = {
  words: ['commodities', '--word WORD=COMMODITY'],
  countryWords: ['countries', '--country-word WORD=CODE'],
  unitWords: ['units', '--unit-word WORD=UNIT'],
};

function eitherLines({
  choice, header, example, count, readings, answer,
}) {
  const [option, inWords] = EITHER[choice];
  const subject = `${counted(count, 'row')} like "${example}" in column "${header}"`;
  if (answer) return [`${subject} read as ${answer} (see ${option})`];
  return [
    `${subject} can be read in two ways. Choose one:`,
    ...Object.entries(readings).map(([value, reading]) => `  ${option} ${value}: ${inWords(reading)}`),
  ];
}

function wordsLine(choice, questions) {
  const unknown = questions.filter((question) => question.choice === choice && !question.answer)
    .sort((one, other) => other.count - one.count);
  if (unknown.length === 0) return [];
  const [subject, option] = WORDS[choice];
  const shown = unknown.slice(0, WORDS_SHOWN).map(({ word, count }) => `"${excerpt(word)}" (${count})`);
  const more = unknown.length > WORDS_SHOWN ? ` and ${unknown.length - WORDS_SHOWN} more` : '';
  return [`Unknown ${subject}: ${shown.join(', ')}${more} (see ${option})`];
}

/** What the file leaves open and the options have not settled, each with the option that does. */
export const questionLines = ({ questions }, choices) => [
  ...questions.filter(({ choice, word, isSettled }) => !word && !isSettled && !choices[choice])
    .flatMap(eitherLines),
  ...Object.keys(WORDS).flatMap((choice) => wordsLine(choice, questions)),
];
