// npm runs this after an install in a checkout, before it packs, and when it installs from git.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const run = (command) => execSync(command, { stdio: ['ignore', process.stderr, 'inherit'] });

// An install with --omit=dev has none of these tools, and nothing to patch.
if (existsSync('node_modules/vite')) {
  run('patch-package --error-on-fail');
  if (existsSync('.git')) run('husky');
  // Past the check for missing packages: the install that calls us may not have finished.
  run('npm run build --ignore-scripts');
}
