import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { runScript } from './run-script';

const OUTPUT_DIRECTORY = path.resolve('dist/bundles');
const MAX_BYTECODE_BYTES = 9_000_000;
const COMPILER_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

async function runProgram(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { maxBuffer: 100_000_000 });
  return stdout;
}

function runReactNative(...args: string[]): Promise<string> {
  return runProgram(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

async function checkPlatform(platform: string): Promise<void> {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runReactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    path.join(OUTPUT_DIRECTORY, 'codegen'),
  );
  // As in a release build, the bundle is not minified, because Hermes compiles it.
  await runReactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundleFile, '--sourcemap-output', `${bundleFile}.map`],
  );

  const { sources } = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter(source =>
    path.relative('.', source).startsWith(`dev${path.sep}`),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const compiler = path.resolve(
    `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORIES[process.platform]}/hermesc`,
  );
  await runProgram(compiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundleFile}.hbc`,
    bundleFile,
  ]);
  const { size } = await stat(`${bundleFile}.hbc`);
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`Bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, is ${size}`);
  }
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const { dependencies } = JSON.parse(await runReactNative('config')) as { dependencies: object };
  console.log(`Autolinking: ${Object.keys(dependencies).length} native libraries`);
  await checkPlatform('android');
  await checkPlatform('ios');
});
