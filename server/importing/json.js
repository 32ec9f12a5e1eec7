import { readFile, stat } from 'node:fs/promises';
import { invalid } from '@fmd/core/errors.js';

const LARGEST = 100 * 2 ** 20;

export async function readJson(file) {
  if ((await stat(file)).size > LARGEST) throw invalid('It is larger than 100 MB.');
  const bytes = await readFile(file);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    if (error instanceof SyntaxError) throw invalid('It is not JSON, or it was cut short.');
    throw invalid('It is not JSON in UTF-8. Unpack it, or save it as UTF-8.');
  }
}
