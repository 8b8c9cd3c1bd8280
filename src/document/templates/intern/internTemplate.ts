import { ACCENT_COLORS } from '../../../domain/accentColors';
import { FONT_FACES } from '../../fonts/fontFaces';
import { renderContactStacks } from '../../markup/renderContacts';
import { createSectionOrder } from '../createSectionOrder';
import type { Template } from '../template';
import { example } from './example';
import { buildSectionBody, renderHeadingIcon } from './markup';
import { createStylesheet } from './stylesheet';

export const internTemplate: Template = {
  id: 'intern',
  name: 'Intern',
  audience: 'Students, internships',
  hasPhoto: true,
  defaultAccentColor: ACCENT_COLORS.Terracotta,
  defaultSectionOrder: createSectionOrder(['education', 'experience', 'projects', 'skills', 'achievements']),
  metrics: {
    marginsMm: { top: 16, side: 18, bottom: 14 },
    gapsPt: { section: 11.25, heading: 3, entry: 9 },
    bodySizePt: 10,
    bodyLeadingPt: 14.25,
  },
  fontFaces: [FONT_FACES.nunitoRegular, FONT_FACES.nunitoBold],
  // Nunito has no Greek.
  fallbackFontFaces: [FONT_FACES.sansRegular, FONT_FACES.sansSemiBold],
  example,
  createStylesheet,
  renderContacts: renderContactStacks,
  buildSectionBody,
  renderHeadingIcon,
};
