import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FONT_NOTICES } from './fontNotices';

const FONTS_DIRECTORY = join(__dirname, '../../../assets/fonts');

it('shows the copyright line of every bundled font license', () => {
  const licenseFileNames = readdirSync(FONTS_DIRECTORY).filter((fileName) => fileName.endsWith('-OFL.txt'));
  const copyrightLines = licenseFileNames.map(
    (fileName) => readFileSync(join(FONTS_DIRECTORY, fileName), 'utf8').split(/\r?\n/)[0],
  );

  expect(FONT_NOTICES.map(({ copyright }) => copyright)).toEqual(copyrightLines);
});
