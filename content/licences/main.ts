// Compares shippedPackages.json with the last `npm run export:native`. With --update, rewrites it.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { xor } from 'es-toolkit';

import { getPackageDirectories } from './packageDirectories';
import listedDirectories from './shippedPackages.json';

type NativeModule = { debugOnly?: boolean; pods?: { podspecDir: string }[]; projects?: { sourceDir: string }[] };

const LIST_PATH = path.join(__dirname, 'shippedPackages.json');

function readBundledPaths(platform: string): string[] {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

/** Autolinking also compiles Expo modules that no JavaScript imports. */
function readAutolinkedPaths(platform: string): string[] {
  const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`, { encoding: 'utf8' });
  const modules: NativeModule[] = JSON.parse(output).modules;
  return modules
    .filter(({ debugOnly }) => !debugOnly)
    .flatMap(({ pods = [], projects = [] }) => [
      ...pods.map(({ podspecDir }) => podspecDir),
      ...projects.map(({ sourceDir }) => sourceDir),
    ]);
}

const { values: options } = parseArgs({ options: { update: { type: 'boolean' } } });
const shippedDirectories = getPackageDirectories([
  ...['ios', 'android'].flatMap(readBundledPaths),
  ...['apple', 'android'].flatMap(readAutolinkedPaths),
]);
const differingDirectories = xor(shippedDirectories, listedDirectories);

if (options.update) {
  writeFileSync(LIST_PATH, `${JSON.stringify(shippedDirectories, null, 2)}\n`);
} else if (differingDirectories.length > 0) {
  console.error(
    `shippedPackages.json and the export differ in ${differingDirectories.join(', ')}. Run npm run licences:update`,
  );
  process.exitCode = 1;
} else {
  console.log(`The licence notices cover all ${shippedDirectories.length} shipped packages.`);
}
