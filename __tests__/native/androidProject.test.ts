import { readFileSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { listFiles } from '../../scripts/native/listFiles';

const filePaths = listFiles('android/app/src/main');
const xmlFiles = filePaths
  .filter(path => path.endsWith('.xml'))
  .map(path => ({ path, xml: readFileSync(path, 'utf8') }));
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const { manifest } = parser.parse(readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'));

test.each(xmlFiles)('$path is well-formed', ({ xml }) => {
  expect(XMLValidator.validate(xml)).toBe(true);
});

test.each([...new Set(xmlFiles.flatMap(({ xml }) => xml.match(/@(drawable|mipmap)\/ic_\w+/g) ?? []))])(
  '%s exists',
  reference => {
    const [type, name] = reference.slice(1).split('/');

    expect(filePaths).toContain(`android/app/src/main/res/${type}-xxxhdpi/${name}.png`);
  },
);

test.each(['CAMERA', 'POST_NOTIFICATIONS', 'RECORD_AUDIO'])('declares the %s permission', name => {
  expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${name}` });
});

test('requires no hardware feature', () => {
  const features: { required?: string }[] = manifest['uses-feature'];

  expect(features.filter(feature => feature.required !== 'false')).toEqual([]);
});

test('declares ARCore as optional', () => {
  expect(manifest.application['meta-data']).toContainEqual({ name: 'com.google.ar.core', value: 'optional' });
});

test('opens patiowright:// links', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: 'patiowright' } }),
  );
});

test('keeps a phone in portrait', () => {
  expect(manifest.application.activity.screenOrientation).toBe('portrait');
});
