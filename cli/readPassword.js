import { createInterface } from 'node:readline';

/** One line of standard input, unseen on a terminal. An argument would show in process lists. */
export const readPassword = () => new Promise((resolve) => {
  const terminal = Boolean(process.stdin.isTTY);
  // A terminal interface with no output echoes nothing.
  const lines = createInterface({ input: process.stdin, terminal });
  if (terminal) process.stderr.write('Password: ');
  lines.once('line', (line) => {
    resolve(line);
    lines.close();
  });
  lines.once('close', () => {
    if (terminal) process.stderr.write('\n');
    resolve('');
  });
});
