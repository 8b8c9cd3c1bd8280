import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { buildResume, buildSettings } from '../../../tests/support/builders';
import { exportResumeAs } from './exportResumeAs';

it.each([
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'word/document.xml'],
  ['txt', 'text/plain', 'Maya Okonedo\n'],
  ['json', 'application/json', '"name": "Maya Okonedo"'],
] as const)('writes a %s file named after the person', async (format, mimeType, expectedContent) => {
  const cacheFiles = createFakeFileStore();

  const file = await exportResumeAs({ cacheFiles }, buildResume(), buildSettings(), format);

  const [path = ''] = cacheFiles.listAllPaths();
  expect(file).toMatchObject({ fileName: `Maya_Okonedo_Resume.${format}`, mimeType });
  expect(Buffer.from(await cacheFiles.readBytes(path)).toString()).toContain(expectedContent);
});
