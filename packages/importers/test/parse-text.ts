import { strToU8, zipSync } from 'fflate';
import { createImportContext } from '../../../dev/import-context';
import { parseImportFile } from '../src/import';

export function parseBytes(bytes, context = {}) {
  return parseImportFile(bytes, createImportContext({ today: '2027-01-14', ...context }));
}

export function parseLines(lines, context = {}) {
  return parseBytes(strToU8(lines.join('\n')), context);
}

export function buildZip(linesByPath) {
  return zipSync(
    Object.fromEntries(
      Object.entries(linesByPath).map(([path, lines]) => [path, strToU8(lines.join('\n'))]),
    ),
  );
}

export function listData(preview, collection) {
  return preview.records
    .filter((record) => record.collection === collection)
    .map(({ data }) => data);
}

export function findQuestion(preview, idPrefix) {
  return preview.questions.find(({ id }) => id.startsWith(idPrefix));
}
