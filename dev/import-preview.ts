import { assertFileSize, parseImportFile } from '@all-one/importers/import';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { installTextDecoder } from '../apps/mobile/src/platform/text-decoder';
import { createImportContext } from './import-context';

function printPreview(fileArgument: string | undefined): void {
  if (!fileArgument) throw new Error('Usage: npm run --silent import:preview -- FILE');
  // npm runs a script in the project root, and passes the caller's directory in INIT_CWD.
  const filePath = resolve(String(process.env.INIT_CWD ?? '.'), fileArgument);
  assertFileSize(statSync(filePath).size);
  const { warnings, ...preview } = parseImportFile(readFileSync(filePath), createImportContext());
  console.log(JSON.stringify(preview, null, 2));
  for (const warning of warnings) console.warn(warning);
}

installTextDecoder();
try {
  printPreview(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
