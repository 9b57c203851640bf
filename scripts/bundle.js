// Makes each phone's release bundle with Metro and compiles it with hermesc, as a native build would.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const HERMESC = {
  linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe',
}[process.platform];
// For Linux, hermesc comes only as an x86-64 program.
const EMULATOR = process.platform === 'linux' && process.arch !== 'x64' ? ['qemu-x86_64'] : [];
const NOT_FOR_PHONES = /^(tests|e2e|bench|server|cli|web)\/|^src\/.*\.web\.js$|\/(jest|__mocks__)\/|jestSetup/;

const run = (program, ...args) => execFileSync(program, args, { stdio: 'inherit' });

const strayFilesIn = (sourceMap) => JSON.parse(readFileSync(sourceMap, 'utf8')).sources
  .map((source) => relative('.', source).replaceAll('\\', '/'))
  .filter((source) => NOT_FOR_PHONES.test(source));

for (const platform of ['android', 'ios']) {
  const folder = `build/${platform}`;
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${folder}/index.bundle`,
    `--sourcemap-output=${folder}/index.map`,
    `--assets-dest=${folder}`,
  );

  const strays = strayFilesIn(`${folder}/index.map`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds files that are not for phones: ${strays.join(', ')}`);

  run(...EMULATOR, `node_modules/hermes-compiler/hermesc/${HERMESC}`, '-O', '-w', '-emit-binary', `-out=${folder}/index.hbc`, `${folder}/index.bundle`);
  console.log(`${folder}/index.hbc: ${(statSync(`${folder}/index.hbc`).size / 2 ** 20).toFixed(1)} MB of Hermes bytecode`);
}
