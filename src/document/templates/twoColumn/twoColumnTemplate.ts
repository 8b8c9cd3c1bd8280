import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody, renderContacts, sidebar } from './markup';
import { createStylesheet } from './stylesheet';

export const twoColumnTemplate: Template = {
  id: 'two-column',
  name: 'Two-column',
  audience: 'Design, marketing',
  hasPhoto: true,
  defaultAccentColor: ACCENT_COLORS.Forest,
  defaultSectionOrder: createSectionOrder(['experience', 'projects', 'education', 'achievements', 'skills']),
  metrics: {
    marginsMm: { top: 16, side: 14, bottom: 14 },
    gapsPt: { section: 17.25, heading: 6.75, entry: 9 },
    bodySizePt: 10,
    bodyLeadingPt: 13.5,
  },
  fontFaces: [FONT_FACES.serifSemiBold, FONT_FACES.sansRegular, FONT_FACES.sansSemiBold],
  example,
  createStylesheet,
  buildSectionBody,
  renderContacts,
  sidebar,
};
