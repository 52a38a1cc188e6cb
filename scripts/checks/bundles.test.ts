import fs from 'node:fs';
import path from 'node:path';

import { devDependencies } from '../../package.json';
import { createTemporaryDirectory, exportBundles } from './expoCommands';

const outputDirectory = createTemporaryDirectory();

/** Returns the path of each bundled module, relative to the project root and with a leading slash. */
const readSourcePaths = (platform: string): string[] => {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);

  return fs
    .readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, name), 'utf8')).sources,
    );
};

beforeAll(() => exportBundles(outputDirectory));
afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains the production entry, the app and the device services', () => {
    expect(readSourcePaths(platform)).toEqual(
      expect.arrayContaining(['/index.ts', '/src/App.tsx', '/src/device/createDeviceServices.ts']),
    );
  });

  it('contains nothing from dev/, test/ or any other project directory but src/', () => {
    const isOutsideSource = (source: string) => /^\/(?!src\/|node_modules\/)[^/]+\//.test(source);

    expect(readSourcePaths(platform).filter(isOutsideSource)).toEqual([]);
  });

  it('contains no test file', () => {
    expect(readSourcePaths(platform).filter((source) => /\.test\.tsx?$/.test(source))).toEqual([]);
  });

  it('contains no devDependency', () => {
    const sourcePaths = readSourcePaths(platform);
    const isBundled = (packageName: string) =>
      sourcePaths.some((source) => source.startsWith(`/node_modules/${packageName}/`));

    expect(Object.keys(devDependencies).filter(isBundled)).toEqual([]);
  });
});
