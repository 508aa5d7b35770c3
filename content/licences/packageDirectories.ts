import { uniq } from 'es-toolkit';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;

/** The sorted directories, from the first node_modules on, of the packages that contain `filePaths`. */
export function getPackageDirectories(filePaths: string[]): string[] {
  const directories = filePaths.flatMap(
    (filePath) => PACKAGE_DIRECTORY_PATTERN.exec(filePath.replaceAll('\\', '/'))?.[0] ?? [],
  );
  return uniq(directories).sort();
}
