import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { codegenConfig, dependencies } from '../../package.json';
import { listFiles } from './listFiles';

const CODEGEN_DIRECTORY = 'build/codegen';
const NATIVE_MANIFEST_PATTERN = /\.podspec$|^expo-module\.config\.json$/;
/** Named in ios/Podfile and android/app/build.gradle. */
const MANUALLY_LINKED_PACKAGES = ['@reactvision/react-viro', 'react-native'];

/** Returns the command's standard output, passes its standard error through, and throws on a non-zero exit code. */
function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function assertNoneMissing(label: string, expectedNames: string[], actualNames: string[]): void {
  const missingNames = expectedNames.filter(name => !actualNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`${label}: missing ${missingNames.join(', ')}`);
  }
  console.log(`${label}: found all ${expectedNames.length}`);
}

function checkCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);

  const javaFileNames = readdirSync(codegenConfig.jsSrcsDir).map(name => `${basename(name, '.ts')}Spec.java`);
  const generatedFileNames = listFiles(CODEGEN_DIRECTORY).map(path => basename(path));
  assertNoneMissing('Generated specs', [...javaFileNames, `${codegenConfig.name}.h`], generatedFileNames);
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name => NATIVE_MANIFEST_PATTERN.test(name));
}

function listAutolinkedPackages(platform: string): string[] {
  const queryAutolinking = (command: string, platformName: string) =>
    JSON.parse(runCommand('expo-modules-autolinking', [command, `--platform=${platformName}`, '--json']));
  const reactNativeConfig: { dependencies: object } = queryAutolinking('react-native-config', platform);
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const expoConfig: { modules: { packageName: string }[] } = queryAutolinking('resolve', expoPlatform);
  return [...Object.keys(reactNativeConfig.dependencies), ...expoConfig.modules.map(module => module.packageName)];
}

function checkAutolinking(platform: string): void {
  const linkedPackages = [...listAutolinkedPackages(platform), ...MANUALLY_LINKED_PACKAGES];
  assertNoneMissing(`Packages linked on ${platform}`, Object.keys(dependencies).filter(hasNativeCode), linkedPackages);
}

checkCodegen();
checkAutolinking('android');
checkAutolinking('ios');
