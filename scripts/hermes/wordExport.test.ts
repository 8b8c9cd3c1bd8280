import { strFromU8, unzipSync } from 'fflate';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { bundleScript } from './bundleForHermes';

it('imports a resume and builds its Word file without Node or DOM globals', async () => {
  const script = await bundleScript(path.join(__dirname, 'wordExport.entry.ts'));

  const output = await new Promise<string>((print) =>
    runInNewContext(script, { print, setTimeout, clearTimeout, setImmediate }),
  );

  const parts = unzipSync(Uint8Array.from(JSON.parse(output)));
  expect(strFromU8(parts['word/document.xml'] ?? new Uint8Array())).toContain('Jürgen Weißhaupt');
});
