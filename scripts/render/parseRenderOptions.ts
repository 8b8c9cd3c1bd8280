import { parseArgs } from 'node:util';
import { TEMPLATES } from '../../src/document/templates/registry';
import type { Template } from '../../src/document/templates/template';
import { settingsSchema, type PaperSize } from '../../src/domain/settings';

const FORMATS = ['pdf', 'docx', 'txt'] as const;
export const USAGE =
  'npm run render -- [input.json] --output-dir <directory> [--template <id>] [--paper A4|Letter] [--format pdf|docx|txt]';

export interface RenderOptions {
  /** `undefined` selects the sample resumes. */
  inputPath: string | undefined;
  outputDirectory: string;
  /** `undefined` selects every template. */
  template: Template | undefined;
  paperSize: PaperSize;
  format: (typeof FORMATS)[number];
}

function parseChoice<Choice extends string>(optionName: string, value: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
  if (!choice) throw new Error(`Unknown --${optionName} "${value}"; expected one of ${choices.join(', ')}`);
  return choice;
}

/** Throws an error that names the option when `args` is invalid. */
export function parseRenderOptions(args: string[]): RenderOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-dir': { type: 'string' },
      template: { type: 'string' },
      paper: { type: 'string', default: 'A4' },
      format: { type: 'string', default: 'pdf' },
    },
  });
  if (!values['output-dir']) throw new Error(`--output-dir is required. Usage: ${USAGE}`);
  if (positionals.length > 1) throw new Error(`Expected at most one input file; received ${positionals.join(', ')}`);
  const templateIds = TEMPLATES.map(({ id }) => id);
  const templateId = values.template === undefined ? undefined : parseChoice('template', values.template, templateIds);
  return {
    inputPath: positionals[0],
    outputDirectory: values['output-dir'],
    template: TEMPLATES.find(({ id }) => id === templateId),
    paperSize: parseChoice('paper', values.paper, settingsSchema.shape.paperSize.options),
    format: parseChoice('format', values.format, FORMATS),
  };
}
