import { classicTemplate } from './classic/classicTemplate';
import { compactTemplate } from './compact/compactTemplate';
import { executiveTemplate } from './executive/executiveTemplate';
import { fresherTemplate } from './fresher/fresherTemplate';
import { internTemplate } from './intern/internTemplate';
import { modernTemplate } from './modern/modernTemplate';
import { twoColumnTemplate } from './twoColumn/twoColumnTemplate';
import type { Template } from './template';

/** Every template, in the order in which the app offers them. */
export const TEMPLATES: readonly Template[] = [
  classicTemplate,
  modernTemplate,
  compactTemplate,
  fresherTemplate,
  internTemplate,
  executiveTemplate,
  twoColumnTemplate,
];

export const DEFAULT_TEMPLATE = classicTemplate;

/** An unknown `templateId`, as a backup from a newer version can hold, gives `DEFAULT_TEMPLATE`. */
export function getTemplate(templateId: string): Template {
  return TEMPLATES.find(({ id }) => id === templateId) ?? DEFAULT_TEMPLATE;
}
