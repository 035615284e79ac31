import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.resolve('build/bundle');

const MAX_BYTECODE_BYTES = 6_000_000;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Returns the command's standard output, and throws with its errors if it fails. */
function runCommand(command: string, parameters: string[]): string {
  return execFileSync(command, parameters, { encoding: 'utf8', stdio: 'pipe' });
}

function assertNoDevPaths(artifactName: string, filePaths: string[]) {
  const devPaths = filePaths
    .map((filePath) => path.relative('.', filePath))
    .filter((filePath) => /^(server[\\/])?dev([\\/]|$)/.test(filePath));
  if (devPaths.length > 0) {
    throw new Error(
      `${artifactName} includes dev code: ${devPaths.join(', ')}`
    );
  }
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: Platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sections }: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  );
  const sources = sections.flatMap(({ map }) => map.sources);
  assertNoDevPaths(`The ${platform} bundle`, sources);

  // The same options as the native release builds.
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]
  );
  const byteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sources.length} modules, ${formatSize(byteCount)} of Hermes bytecode`
  );
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${formatSize(byteCount)}, above the limit of ${formatSize(MAX_BYTECODE_BYTES)}`
    );
  }
}

function checkAutolinking() {
  const { dependencies }: AutolinkingConfig = JSON.parse(
    runCommand('react-native', ['config'])
  );
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    for (const platform of PLATFORMS) {
      if (!platforms[platform]) {
        throw new Error(`${name} does not autolink on ${platform}`);
      }
    }
  }
  console.log(
    `autolinking: ${Object.keys(dependencies).length} native libraries`
  );
}

function checkCodegen() {
  runCommand('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: passed');
}

function checkServerBinaries() {
  const packageDirectories = runCommand('go', [
    '-C',
    'server',
    'list',
    '-deps',
    '-f',
    '{{.Dir}}',
    './cmd/...',
  ])
    .trim()
    .split('\n');
  assertNoDevPaths('A binary of server/cmd', packageDirectories);
  console.log(`server: ${packageDirectories.length} packages, none from dev/`);
}

rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(buildBundle);
checkServerBinaries();
