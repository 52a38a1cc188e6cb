import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const runExpo = (commandArguments: string[], workingDirectory: string): void => {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: workingDirectory,

    // Jest sets NODE_ENV to `test`, which would change the output of Babel and Metro.
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
};

export const createTemporaryDirectory = (): string =>
  fs.mkdtempSync(path.join(os.tmpdir(), 'boxwright-'));

/** Generates the directory `platform` in `outputDirectory`, without changing the project. */
export const generateNativeProject = (
  platform: 'android' | 'ios',
  outputDirectory: string,
): void => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );

  runExpo(['prebuild', '--no-install', '--platform', platform], outputDirectory);
};

/** Exports the production entry for iOS and Android, with source maps. */
export const exportBundles = (outputDirectory: string): void =>
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);
