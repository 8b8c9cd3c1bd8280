// Runs inside a bare JavaScript engine: imports a JSON Resume and prints its Word file as a JSON array of bytes.
import largeResumeJson from '../../dev/fixtures/large.json';
import { ACCENT_COLORS } from '../../src/domain/accentColors';
import { MOVABLE_SECTION_KEYS } from '../../src/domain/resume/sectionIds';
import { createDefaultSettings } from '../../src/domain/settings';
import { importJsonResume } from '../../src/formats/jsonResume/importJsonResume';
import { serializeResume } from '../../src/formats/serializeResume';

declare function print(text: string): void;

const template = { id: 'classic', defaultAccentColor: ACCENT_COLORS.Navy, defaultSectionOrder: MOVABLE_SECTION_KEYS };
const settings = createDefaultSettings(null);
const now = new Date('2027-01-09T12:00:00Z');
let idCount = 0;
const { resume } = importJsonResume(largeResumeJson, template, settings, { createId: () => `id-${++idCount}`, now });

serializeResume(resume, settings, 'docx', now).then(
  (content) => print(JSON.stringify([...content])),
  (error: Error) => print(`${error.stack}`),
);
