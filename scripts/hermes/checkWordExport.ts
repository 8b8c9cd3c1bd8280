import { strFromU8, unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import path from 'node:path';
import { runInHermes } from './runInHermes';

async function checkWordExport(): Promise<void> {
  const output = await runInHermes(path.join(__dirname, 'wordExport.entry.ts'));
  assert.ok(output.startsWith('['), `Word export failed in Hermes: ${output}`);
  const docxBytes = Uint8Array.from(JSON.parse(output));
  const documentBytes = unzipSync(docxBytes)['word/document.xml'];
  assert.ok(documentBytes, 'The Word file has no word/document.xml');
  assert.match(strFromU8(documentBytes), /Jürgen Weißhaupt/);
  console.log(`Hermes built a Word file of ${docxBytes.length} bytes.`);
}

void checkWordExport();
