/** Checks what can be checked of both release builds without a mobile SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { TEST_ACCOUNTS } from '../dev/testAccounts';
import { EMULATOR_PROJECT_ID } from '../dev/emulatorConfig';
import { dependencies } from '../package.json';

type Platform = 'android' | 'ios';
type CliConfiguration = {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
};

const OUTPUT_DIRECTORY = 'build/native';
const MAX_BYTECODE_MEGABYTES = 22;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const FORBIDDEN_MODULE_PATH =
  /^(dev|test|bench|scripts|functions)\/|node_modules\/(react-native-web|react-dom|zod)\//;
const FORBIDDEN_STRINGS = [
  EMULATOR_PROJECT_ID,
  ...Object.values(TEST_ACCOUNTS).flatMap(Object.values),
];

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: 64 * 1024 * 1024 });
}

function checkAutolinking(platform: Platform, configuration: CliConfiguration): void {
  const unlinkedPackages = Object.keys(dependencies)
    .filter(name => existsSync(path.join('node_modules', name, platform)))
    .filter(name => !configuration.dependencies[name]?.platforms[platform]);
  assert.deepEqual(unlinkedPackages, [], `Packages with ${platform} code are not autolinked`);
}

/** Xcode fails on a missing file, such as an InfoPlist.strings of `npm run generate:locales`. */
function checkXcodeFileReferences(): void {
  const project = readFileSync('ios/Jiazi.xcodeproj/project.pbxproj', 'utf8');
  const missingPaths = [...project.matchAll(/\bpath = "?((?:Jiazi|\.\.)\/[^";]+)/g)]
    .map(([, filePath]) => path.join('ios', filePath))
    .filter(filePath => !existsSync(filePath));
  assert.equal(
    missingPaths.length,
    0,
    `The Xcode project references missing files: ${missingPaths.join(', ')}`,
  );
}

function runCodegen(platform: Platform): void {
  const scriptPath = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runCommand('node', [
    scriptPath,
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    path.join(OUTPUT_DIRECTORY, 'codegen'),
  ]);
}

function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The Gradle and Xcode builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundleContents(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source));
  assert.ok(
    modulePaths.includes('App.tsx'),
    `The source map of ${bundlePath} does not list App.tsx`,
  );
  assert.deepEqual(
    modulePaths.filter(modulePath => FORBIDDEN_MODULE_PATH.test(modulePath)),
    [],
  );

  const bundle = readFileSync(bundlePath, 'utf8');
  assert.deepEqual(
    FORBIDDEN_STRINGS.filter(text => bundle.includes(text)),
    [],
  );
}

/** Returns the size of the bytecode in megabytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size / 1e6;
}

checkXcodeFileReferences();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const configuration: CliConfiguration = JSON.parse(runCommand('npx', ['react-native', 'config']));

for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform, configuration);
  runCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkBundleContents(bundlePath);
  const megabytes = compileBytecode(bundlePath);
  assert.ok(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `${platform} bytecode is ${megabytes} MB, above the limit of ${MAX_BYTECODE_MEGABYTES} MB`,
  );
  console.log(
    `${platform}: autolinking, codegen and bundle contents pass; bytecode is ${megabytes.toFixed(1)} MB`,
  );
}
