import { upperFirst } from 'es-toolkit';
import { getTranslation } from '../../../document/content/getTranslation';

/** Indexed by level, from 0 to 5. */
export const SKILL_LEVEL_LABELS = ['No level shown', ...getTranslation('en').skillLevels.map(upperFirst)];
