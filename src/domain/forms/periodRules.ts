import { z } from 'zod';
import { isMonthBefore } from '../dates/monthValue';
import type { Period } from '../resume/itemSchemas';

export const periodOrderCheck = z.refine<Period>(
  ({ startMonth, endMonth, current }) => current || !startMonth || !endMonth || !isMonthBefore(endMonth, startMonth),
  { path: ['endMonth'], message: 'End must be after start' },
);

/** Applied on Save, so that turning `current` off again in the form brings `endMonth` back. */
export function clearEndIfCurrent<Fields extends Period>(fields: Fields): Fields {
  return fields.current ? { ...fields, endMonth: null } : fields;
}
