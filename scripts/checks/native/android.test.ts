import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { COLOR_SCHEMES } from '@/lib/constants/colors';

import { expo as appConfig } from '../../../app.json';
import { createTemporaryDirectory, generateNativeProject } from '../expoCommands';
import { getMergedPermissions } from './getMergedPermissions';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const outputDirectory = createTemporaryDirectory();

const resolveAndroidPath = (filePath: string) =>
  path.join(outputDirectory, 'android/app', filePath);
const resolveManifestPath = (variant: string) =>
  resolveAndroidPath(`src/${variant}/AndroidManifest.xml`);
const readAndroidFile = (filePath: string) => fs.readFileSync(resolveAndroidPath(filePath), 'utf8');
const readMainManifest = () => readAndroidManifestAsync(resolveManifestPath('main'));

beforeAll(() => generateNativeProject('android', outputDirectory));
afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

it('requests no permission in a release build', async () => {
  expect(
    await getMergedPermissions(resolveManifestPath('main'), resolveManifestPath('release')),
  ).toEqual([]);
});

it('keeps INTERNET in a debug build', async () => {
  expect(
    await getMergedPermissions(resolveManifestPath('main'), resolveManifestPath('debug')),
  ).toContain('android.permission.INTERNET');
});

it('disables backup and refers to the data extraction rules', async () => {
  expect(getMainApplicationOrThrow(await readMainManifest()).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])('excludes the records from %s', async (section) => {
  const rulesPath = resolveAndroidPath('src/main/res/xml/data_extraction_rules.xml');

  expect(await XML.readXMLAsync({ path: rulesPath })).toHaveProperty(
    ['data-extraction-rules', section, 0, 'exclude'],
    expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]),
  );
});

it('disables over-the-air updates', async () => {
  expect(getMainApplicationOrThrow(await readMainManifest())['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

it('allows every orientation', async () => {
  const activity = getMainActivityOrThrow(await readMainManifest());

  expect(activity.$['android:screenOrientation']).toBe('unspecified');
});

it('follows the system color scheme', () => {
  expect(readAndroidFile('src/main/res/values/strings.xml')).toMatch(
    /"expo_system_ui_user_interface_style"[^>]*>automatic</,
  );
});

it('has the application id', () => {
  expect(readAndroidFile('build.gradle')).toContain(`applicationId '${appConfig.android.package}'`);
});

it.each(['background', 'foreground', 'monochrome'])('has a %s icon layer', (layer) => {
  expect(readAndroidFile('src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(`<${layer} `);
});

it.each([
  ['values', 'iconBackground', COLOR_SCHEMES.light.accent],
  ['values', 'splashscreen_background', COLOR_SCHEMES.light.background],
  ['values-night', 'splashscreen_background', COLOR_SCHEMES.dark.background],
])('sets %s/%s to the theme color %s', (directory, name, color) => {
  expect(readAndroidFile(`src/main/res/${directory}/colors.xml`)).toContain(`"${name}">${color}<`);
});
