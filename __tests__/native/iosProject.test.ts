import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import plist from '@expo/plist';
import { project } from 'xcode';
import { version } from '../../package.json';
import { listFiles } from '../../scripts/native/listFiles';

const { objects } = project('ios/Patiowright.xcodeproj/project.pbxproj').parseSync().hash.project;
const appFilePaths = listFiles('ios/Patiowright');
const fontPaths = listFiles('assets/fonts').filter(path => path.endsWith('.ttf'));

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readFileSync(`ios/Patiowright/${fileName}`, 'utf8'));
}

function resolveFileReference(fileId: string): string {
  const group = Object.values(objects.PBXGroup).find(({ children }) => children?.some(child => child.value === fileId));
  return join('ios', group?.path ?? '', objects.PBXFileReference[fileId].path).replaceAll('"', '');
}

function listPhaseFiles(phaseType: 'PBXResourcesBuildPhase' | 'PBXSourcesBuildPhase'): string[] {
  return Object.values(objects[phaseType])
    .flatMap(phase => phase.files ?? [])
    .map(file => resolveFileReference(objects.PBXBuildFile[file.value].fileRef));
}

test('compiles every Swift and Objective-C++ file', () => {
  const sourcePaths = appFilePaths.filter(path => /\.(swift|mm)$/.test(path));

  expect(new Set(listPhaseFiles('PBXSourcesBuildPhase'))).toEqual(new Set(sourcePaths));
});

test('bundles the fonts, the asset catalog and the privacy manifest', () => {
  const expectedPaths = [...fontPaths, 'ios/Patiowright/Images.xcassets', 'ios/Patiowright/PrivacyInfo.xcprivacy'];

  expect(new Set(listPhaseFiles('PBXResourcesBuildPhase'))).toEqual(new Set(expectedPaths));
});

test.each(fontPaths)('registers %s', fontPath => {
  expect(readPlist('Info.plist').UIAppFonts).toContain(basename(fontPath));
});

test.each(['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'])('explains the %s permission', name => {
  expect(readPlist('Info.plist')[`NS${name}UsageDescription`]).toMatch(/^Patiowright .+\.$/);
});

test('opens patiowright:// links', () => {
  expect(readPlist('Info.plist').CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['patiowright'] }]);
});

test('has the push entitlement', () => {
  expect(readPlist('Patiowright.entitlements')).toHaveProperty('aps-environment');
});

test('declares no tracking in the privacy manifest', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test('has the version of package.json', () => {
  expect(readFileSync('ios/Config.xcconfig', 'utf8')).toContain(`MARKETING_VERSION = ${version}\n`);
});

test.each(appFilePaths.filter(path => /(icon|image)set\/Contents\.json$/.test(path)))(
  '%s names existing images',
  path => {
    const { images }: { images: { filename: string }[] } = JSON.parse(readFileSync(path, 'utf8'));

    expect(appFilePaths).toEqual(expect.arrayContaining(images.map(image => join(dirname(path), image.filename))));
  },
);

test.each([
  ['Debug', 0],
  ['Release', 1],
])('without the Firebase file, the %s build phase exits with %i', (configuration, expectedExitCode) => {
  const emptyDirectory = mkdtempSync(join(tmpdir(), 'patiowright-'));
  const buildSettings = {
    CONFIGURATION: configuration,
    SRCROOT: emptyDirectory,
    TARGET_BUILD_DIR: emptyDirectory,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Patiowright.app',
  };

  const { status } = spawnSync('ios/copy-firebase-config.sh', { env: { ...process.env, ...buildSettings } });
  rmSync(emptyDirectory, { recursive: true });

  expect(status).toBe(expectedExitCode);
});
