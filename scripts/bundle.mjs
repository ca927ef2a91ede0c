// Builds each platform's release bundle with Metro and compiles it with hermesc.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const BYTECODE_LIMIT_MB = 5;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
const hermescPath = path.join(
  getPackageDirectory('hermes-compiler'),
  'hermesc',
  HERMESC_PATHS[process.platform],
);

function runCommand(file, parameters) {
  execFileSync(file, parameters, {stdio: 'inherit'});
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // These are the flags of the Xcode and Gradle release builds.
  runCommand(process.execPath, [
    cliPath,
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--bundle-output', bundlePath],
  ]);
  runCommand(hermescPath, [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);

  const sizeInMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeInMegabytes.toFixed(2)} MB of bytecode`);
  if (sizeInMegabytes > BYTECODE_LIMIT_MB) {
    throw new Error(`${bytecodePath} exceeds ${BYTECODE_LIMIT_MB} MB.`);
  }
}
