import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Returns `type/name` for each match of `pattern`, which has those two named groups, in files with `extension`. */
function findResources(filePaths: string[], extension: string, pattern: RegExp): string[] {
  return filePaths
    .filter((filePath) => path.extname(filePath) === extension)
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)])
    .map(({ groups }) => `${groups?.type}/${groups?.name?.replaceAll('.', '_')}`);
}

/** Returns `type/name` for each resource that `sourceSetDirectory` defines as a file, a value or a view id. */
export function listDefinedResources(sourceSetDirectory: string): string[] {
  const filePaths = listFiles(path.join(sourceSetDirectory, 'res'));
  const fileResources = filePaths.map((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return `${type}/${path.parse(filePath).name}`;
  });
  return [
    ...fileResources,
    ...findResources(
      filePaths,
      '.xml',
      /<(?<type>bool|color|dimen|integer|plurals|string|style)\s+name="(?<name>.+?)"/g,
    ),
    ...findResources(filePaths, '.xml', /@\+(?<type>id)\/(?<name>\w+)/g),
  ];
}

/** Returns `type/name` for each non-framework resource that the XML and Kotlin of `sourceSetDirectory` refer to. */
export function listReferencedResources(sourceSetDirectory: string): string[] {
  const filePaths = listFiles(sourceSetDirectory);
  return [
    ...findResources(filePaths, '.xml', /[">]@(?<type>[a-z]+)\/(?<name>[\w.]+)/g),
    ...findResources(filePaths, '.kt', /(?<![\w.])R\.(?<type>[a-z]+)\.(?<name>\w+)/g),
  ];
}

/** Returns the qualified name of each top-level Kotlin class in `sourceSetDirectory`. */
export function listKotlinClasses(sourceSetDirectory: string): string[] {
  return listFiles(sourceSetDirectory)
    .filter((filePath) => path.extname(filePath) === '.kt')
    .flatMap((filePath) => {
      const source = readFileSync(filePath, 'utf8');
      const packageName = /^package (\S+)/m.exec(source)?.[1];
      return [...source.matchAll(/^(?:internal )?class (\w+)/gm)].map(([, className]) => `${packageName}.${className}`);
    });
}
