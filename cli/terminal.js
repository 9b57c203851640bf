export const EXIT_FINDINGS = 1;
export const EXIT_UNUSABLE = 2;

// Control characters and those that reverse the direction of text could redraw the terminal.
const UNPRINTABLE = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** One line of text, with what a terminal would obey spelt out. */
export const printable = (text) => text.replace(UNPRINTABLE, escaped);

export function printLines(lines) {
  process.stdout.write(`${lines.map(printable).join('\n')}\n`);
}

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
