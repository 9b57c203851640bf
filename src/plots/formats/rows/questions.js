import { fold, remembering } from '../../words.js';

/**
 * @typedef {object} Question Something that a file leaves open, which one answer settles for a whole column.
 * @property {string} choice the key of `choices` that holds the user's answer
 * @property {string} [word] for a choice that assigns words, the one in question
 * @property {string} [header] of the column
 * @property {string} [example] the first cell that raised it
 * @property {object} [readings] what that cell means under each answer
 * @property {?string} answer the user's, or else what the file suggests; null while the rows wait for one
 * @property {boolean} [isSettled] the file leaves no doubt, so nobody need be asked
 * @property {number} count the rows that it concerns
 */

/** Gathers the questions that come up while a file is read. */
export class Questions {
  asked = new Map();

  keyOf = remembering((word) => fold(word) || word);

  /**
   * Counts a row under a question, and returns the answer.
   * @param {string} id tells it from the other questions
   * @param {() => object} describe makes the Question, the first time only
   */
  answerTo(id, describe) {
    if (!this.asked.has(id)) this.asked.set(id, { ...describe(), count: 0 });
    const question = this.asked.get(id);
    question.count += 1;
    return question.answer;
  }

  /** The meaning that the user has given to an unknown word, under a choice that assigns words. */
  meaningOf(word, choice, choices) {
    const key = this.keyOf(word);
    return this.answerTo(`${choice} ${key}`, () => ({
      choice,
      word,
      answer: Object.entries(choices[choice] ?? {}).find(([given]) => this.keyOf(given) === key)?.[1] ?? null,
    }));
  }

  /** @returns {Question[]} */
  list() {
    return Array.from(this.asked.values());
  }
}
