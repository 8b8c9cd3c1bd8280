import { z } from 'zod';
import { hexColorSchema } from './accentColors';
import { SCHEMA_VERSION } from './schemaVersion';

export const settingsSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  paperSize: z.enum(['A4', 'Letter']),
  dateFormat: z.enum(['MMM YYYY', 'MM/YYYY']),
  themeMode: z.enum(['automatic', 'light', 'dark']),
  /** The user's default accent by template ID. A template without an entry uses its own default. */
  accentColorByTemplateId: z.record(z.string(), hexColorSchema),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PaperSize = Settings['paperSize'];
export type DateFormat = Settings['dateFormat'];

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function createDefaultSettings(regionCode: string | null): Settings {
  return {
    schemaVersion: SCHEMA_VERSION,
    paperSize: regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4',
    dateFormat: 'MMM YYYY',
    themeMode: 'automatic',
    accentColorByTemplateId: {},
  };
}
