// Builds the release bundle of each platform into build/<platform>/, compiles it with Hermes, and checks it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep);
const MAX_BYTECODE_SIZE_BYTES = 12_000_000;

function getHermesCompilerPath(): string {
  const compilers: Record<string, string> = {
    'linux-x64': 'linux64-bin/hermesc',
    'darwin-x64': 'osx-bin/hermesc',
    'darwin-arm64': 'osx-bin/hermesc',
    'win32-x64': 'win64-bin/hermesc.exe',
  };
  const host = `${process.platform}-${process.arch}`;
  if (!(host in compilers)) {
    throw new Error(`hermes-compiler has no binary for ${host}`);
  }
  return path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compilers[host]);
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

interface SourceMap {
  sources?: string[];
  /** Metro writes an index map, which has a section for each module. */
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

function findDevModules(sourceMapPath: string): string[] {
  const sources = listSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  if (sources.length === 0) {
    throw new Error(`source map ${sourceMapPath} lists no sources`);
  }
  return sources.filter((source) => path.resolve(PROJECT_DIRECTORY, source).startsWith(DEV_DIRECTORY));
}

function buildBundle(platform: string): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // The native builds do not minify either, because Hermes optimises the bytecode.
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const devModules = findDevModules(sourceMapPath);
  if (devModules.length > 0) {
    throw new Error(`the ${platform} bundle contains modules from dev/: ${devModules.join(', ')}`);
  }

  runCommand(getHermesCompilerPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  if (size > MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(`the ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode in ${bytecodePath}`);
}

['ios', 'android'].forEach(buildBundle);
