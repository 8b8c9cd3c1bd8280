import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody, renderContacts } from './markup';
import { createStylesheet } from './stylesheet';

export const executiveTemplate: Template = {
  id: 'executive',
  name: 'Executive',
  audience: 'Senior leaders',
  hasPhoto: false,
  defaultAccentColor: ACCENT_COLORS.Bronze,
  defaultSectionOrder: createSectionOrder(['experience', 'achievements', 'projects', 'education', 'skills']),
  metrics: {
    marginsMm: { top: 17, side: 19, bottom: 14 },
    gapsPt: { section: 9, heading: 1.5, entry: 9 },
    bodySizePt: 10,
    bodyLeadingPt: 13.5,
  },
  fontFaces: [
    FONT_FACES.serifLight,
    FONT_FACES.serifRegular,
    FONT_FACES.serifItalic,
    FONT_FACES.serifSemiBold,
    FONT_FACES.sansRegular,
    FONT_FACES.sansSemiBold,
  ],
  example,
  createStylesheet,
  buildSectionBody,
  renderContacts,
};
