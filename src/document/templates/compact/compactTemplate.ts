import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody, renderContacts } from './markup';
import { createStylesheet } from './stylesheet';

export const compactTemplate: Template = {
  id: 'compact',
  name: 'Compact',
  audience: 'Long work histories',
  hasPhoto: false,
  defaultAccentColor: ACCENT_COLORS.Navy,
  defaultSectionOrder: createSectionOrder(['skills', 'experience', 'projects', 'education', 'achievements']),
  metrics: {
    marginsMm: { top: 12, side: 13, bottom: 13 },
    gapsPt: { section: 8.25, heading: 2.25, entry: 7.5 },
    bodySizePt: 9.5,
    bodyLeadingPt: 12,
  },
  fontFaces: [FONT_FACES.sansRegular, FONT_FACES.sansSemiBold],
  example,
  createStylesheet,
  buildSectionBody,
  renderContacts,
};
