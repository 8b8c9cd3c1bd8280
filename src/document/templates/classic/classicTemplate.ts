import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody, renderContacts } from './markup';
import { createStylesheet } from './stylesheet';

export const classicTemplate: Template = {
  id: 'classic',
  name: 'Classic',
  audience: 'Finance, law, teaching',
  hasPhoto: true,
  defaultAccentColor: ACCENT_COLORS.Burgundy,
  defaultSectionOrder: createSectionOrder(['experience', 'education', 'projects', 'skills', 'achievements']),
  metrics: {
    marginsMm: { top: 14, side: 20, bottom: 14 },
    gapsPt: { section: 12, heading: 3.75, entry: 8.25 },
    bodySizePt: 10,
    bodyLeadingPt: 13.5,
  },
  fontFaces: [FONT_FACES.serifRegular, FONT_FACES.serifItalic, FONT_FACES.serifSemiBold],
  example,
  createStylesheet,
  buildSectionBody,
  renderContacts,
};
