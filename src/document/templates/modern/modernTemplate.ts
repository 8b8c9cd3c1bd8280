import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { renderContactStacks } from '../../markup/renderContacts';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody } from './markup';
import { createStylesheet } from './stylesheet';

export const modernTemplate: Template = {
  id: 'modern',
  name: 'Modern',
  audience: 'Mid-career roles',
  hasPhoto: true,
  defaultAccentColor: ACCENT_COLORS.Cobalt,
  defaultSectionOrder: createSectionOrder(['experience', 'projects', 'education', 'skills', 'achievements']),
  metrics: {
    marginsMm: { top: 16, side: 17, bottom: 13 },
    gapsPt: { section: 12.75, heading: 4.5, entry: 8.25 },
    bodySizePt: 9.5,
    bodyLeadingPt: 13.5,
  },
  fontFaces: [FONT_FACES.interRegular, FONT_FACES.interSemiBold],
  example,
  createStylesheet,
  renderContacts: renderContactStacks,
  buildSectionBody,
};
