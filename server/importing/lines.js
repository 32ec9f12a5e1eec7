import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable, pipeline } from 'node:stream';
import { invalid } from '@fmd/core/errors.js';
import { DecodeStream } from 'encoding-sniffer';
import { unzipSync } from 'fflate';

const LONGEST_LINE = 65_536;
const LARGEST_ZIPPED = 64 * 2 ** 20;
const PIECE = 65_536;

async function* unzipTable(file) {
  let entries = 0;
  const filter = ({ name, originalSize }) => {
    if (!/^(?!__MACOSX).*\.(csv|txt)$/i.test(name)) return false;
    if (originalSize > LARGEST_ZIPPED) throw invalid('The zipped table is over 64 MB. Unzip it.');
    return ++entries === 1;
  };
  const zip = await readFile(file);
  let bytes;
  try {
    [bytes] = Object.values(unzipSync(zip, { filter }));
  } catch (error) {
    throw error.name === 'Refusal' ? error : invalid('The zip is damaged or cut short.');
  }
  if (entries !== 1) throw invalid('The zip must hold exactly one .csv or .txt file.');
  for (let start = 0; start < bytes.length; start += PIECE) {
    yield bytes.subarray(start, start + PIECE);
  }
}

function openBytes(file) {
  if (/\.(xls[xmb]?|ods|numbers)$/i.test(file)) {
    throw invalid('This is a workbook. Save the sheet as CSV and import that.');
  }
  return /\.zip$/i.test(file) ? Readable.from(unzipTable(file)) : createReadStream(file);
}

/** Yields a text file's lines, many at a time, as awaiting each costs more than reading it. */
export async function* readLines(file) {
  const text = new DecodeStream({ defaultEncoding: 'utf-8' });
  pipeline(openBytes(file), text, () => {});
  let rest = '';
  for await (const piece of text) {
    // A final CR waits for the next piece, which may begin with its LF.
    const lines = (rest + piece).split(/\r?\n|\r(?!$)/);
    rest = lines.pop();
    if (rest.length > LONGEST_LINE) throw invalid('A row is longer than 64 KB. Is this a table?');
    yield lines;
  }
  yield [rest];
}
