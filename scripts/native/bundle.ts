import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { findBundleViolations, formatMegabytes, type BundleReport } from './bundleRules';
import { listFiles } from './listFiles';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const HERMESC_FLAGS = ['-w', '-O', '-emit-binary', '-output-source-map'];

function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(path => relative('.', path));
}

/** Runs Metro and the Hermes compiler as a native release build does. */
function buildBundle(platform: string): BundleReport {
  const outputDirectory = `build/bundle/${platform}`;
  const assetsDirectory = `${outputDirectory}/assets`;
  const scriptPath = `${outputDirectory}/main.jsbundle`;
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetsDirectory, { recursive: true });

  const metroFlags = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  ];
  execFileSync('react-native', ['bundle', ...metroFlags], { stdio: 'inherit' });
  execFileSync(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, scriptPath], { stdio: 'inherit' });

  return {
    sourcePaths: readSourcePaths(sourceMapPath),
    bytecodeBytes: statSync(bytecodePath).size,
    assetBytes: listFiles(assetsDirectory).reduce((total, path) => total + statSync(path).size, 0),
  };
}

// These bundles are measured and never shipped, so a reserved example address serves when none is configured.
process.env.EXPO_PUBLIC_API_URL ??= 'https://api.example.com';

for (const platform of ['android', 'ios']) {
  const report = buildBundle(platform);
  console.log(
    `${platform}: ${report.sourcePaths.length} modules, ${formatMegabytes(report.bytecodeBytes)} of bytecode, ` +
      `${formatMegabytes(report.assetBytes)} of assets`,
  );
  for (const violation of findBundleViolations(report)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
