import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports every JavaScript file in `directory` and returns the modules in file name order. */
export async function importDirectory(directory) {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.js')).sort();
  return Promise.all(fileNames.map((name) => import(pathToFileURL(join(directory, name)))));
}
