import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { renderContactStacks } from '../../markup/renderContacts';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody } from './markup';
import { createStylesheet } from './stylesheet';

export const fresherTemplate: Template = {
  id: 'fresher',
  name: 'Fresher',
  audience: 'New graduates',
  hasPhoto: true,
  defaultAccentColor: ACCENT_COLORS.Teal,
  defaultSectionOrder: createSectionOrder(['education', 'projects', 'skills', 'experience', 'achievements']),
  metrics: {
    marginsMm: { top: 14, side: 17, bottom: 14 },
    gapsPt: { section: 13.5, heading: 6, entry: 8.25 },
    bodySizePt: 10,
    bodyLeadingPt: 12.75,
  },
  fontFaces: [FONT_FACES.sansRegular, FONT_FACES.sansSemiBold],
  example,
  createStylesheet,
  renderContacts: renderContactStacks,
  buildSectionBody,
};
