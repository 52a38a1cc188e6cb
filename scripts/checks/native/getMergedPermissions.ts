import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_ROOT } from '../expoCommands';

const LIBRARY_MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'android/src/release/AndroidManifest.xml',
  'ReactAndroid/src/main/AndroidManifest.xml',
];

const findLibraryManifests = (): string[] => {
  const lockfileText = fs.readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockfileText) as { packages: Record<string, unknown> };

  return Object.keys(packages)
    .flatMap((directory) =>
      LIBRARY_MANIFEST_PATHS.map((name) => path.join(PROJECT_ROOT, directory, name)),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
};

/**
 * Merges permissions as Gradle does: the npm packages' manifests, then the app's main manifest,
 * then the variant's. The manifests of Maven dependencies are not available without Gradle.
 */
export const getMergedPermissions = async (
  mainManifestPath: string,
  variantManifestPath: string,
): Promise<string[]> => {
  const permissions = new Set<string>();

  for (const manifestPath of [...findLibraryManifests(), mainManifestPath, variantManifestPath]) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const entries = [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ];

    for (const { $: attributes } of entries) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }

  return [...permissions];
};
