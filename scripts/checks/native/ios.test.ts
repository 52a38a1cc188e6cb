import fs from 'node:fs';
import path from 'node:path';

import { expo as appConfig } from '../../../app.json';
import { createTemporaryDirectory, generateNativeProject } from '../expoCommands';

const outputDirectory = createTemporaryDirectory();

/** Removes whitespace between tags, so that a property list key is followed by its value. */
const readIosFile = (filePath: string) =>
  fs.readFileSync(path.join(outputDirectory, 'ios', filePath), 'utf8').replace(/>\s+</g, '><');

beforeAll(() => generateNativeProject('ios', outputDirectory));
afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

it('excludes the records from backup before React Native starts', () => {
  expect(readIosFile('Boxwright/AppDelegate.swift')).toMatch(
    /"mmkv".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});

it('has no entitlement, such as iCloud or push notifications', () => {
  expect(readIosFile('Boxwright/Boxwright.entitlements')).not.toContain('<key>');
});

it('requests only the local network, which expo-dev-launcher strips from a release', () => {
  expect(readIosFile('Boxwright/Info.plist').match(/\w+UsageDescription/g)).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(readIosFile('Boxwright.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

it('disables over-the-air updates', () => {
  expect(readIosFile('Boxwright/Supporting/Expo.plist')).toContain(
    '<key>EXUpdatesEnabled</key><false/>',
  );
});

it('declares that it does not track', () => {
  expect(readIosFile('Boxwright/PrivacyInfo.xcprivacy')).toContain(
    '<key>NSPrivacyTracking</key><false/>',
  );
});

it('targets iPhone and iPad', () => {
  expect(readIosFile('Boxwright.xcodeproj/project.pbxproj')).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
});

it.each(['', '~ipad'])(
  'lists four orientations in UISupportedInterfaceOrientations%s',
  (suffix) => {
    expect(readIosFile('Boxwright/Info.plist')).toMatch(
      new RegExp(`InterfaceOrientations${suffix}</key><array>(<string>\\w+</string>){4}</array>`),
    );
  },
);

it('follows the system color scheme', () => {
  expect(readIosFile('Boxwright/Info.plist')).toContain(
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
  );
});

it('has the bundle identifier', () => {
  expect(readIosFile('Boxwright.xcodeproj/project.pbxproj')).toContain(
    appConfig.ios.bundleIdentifier,
  );
});

it.each(['AppIcon.appiconset', 'SplashScreenBackground.colorset'])(
  'has a dark variant of %s',
  (name) => {
    expect(readIosFile(`Boxwright/Images.xcassets/${name}/Contents.json`)).toContain('"dark"');
  },
);
