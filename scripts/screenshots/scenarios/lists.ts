import type { Scenario } from '../scenario';
import { BLANK_RESUME, DEFAULT_SEED_DATA } from '../seedData';

export const LIST_SCENARIOS: Scenario[] = [
  {
    name: 'lists-experience',
    preview: { route: '/resume/showcase/list/experience' },
    async run(app, capture) {
      await capture('filled');
      await app.press('Section actions');
      await capture('section-menu');
      await app.press('Rename heading');
      await capture('rename-heading');
      await app.press('Cancel');
      await app.press('Actions for Product Manager');
      await capture('item-menu');
      await app.press('Hide from PDF');
      await app.press('Actions for Senior Product Manager');
      await app.press('Delete');
      await capture('hidden-item-and-undo');
    },
  },
  {
    name: 'lists-empty',
    preview: { route: '/resume/blank', resumes: [BLANK_RESUME, ...DEFAULT_SEED_DATA.resumes] },
    async run(app, capture) {
      await app.press('Skills');
      await capture('skills');
      await app.press('Done');
      await app.press('Experience');
      await capture('experience');
      await app.press('Copy from another resume');
      await capture('copy-sources');
      await app.press('Fintech CV');
      await app.press('Select all');
      await capture('copy-items');
    },
  },
  {
    name: 'lists-quick-add',
    preview: { route: '/resume/showcase' },
    async run(app, capture) {
      await app.press('Skills');
      await app.press('Experimentation');
      await capture('skills');
      await app.press('Group');
      await capture('skill-group');
      await app.press('Cancel');
      await app.press('Done');
      await app.press('Hobbies');
      await app.fillField('Add a hobby', 'Ceramics');
      await app.press('Add hobby');
      await capture('duplicate-hobby');
      await app.press('Jazz piano');
      await capture('rename-hobby');
    },
  },
  {
    name: 'lists-custom-section',
    preview: { route: '/resume/showcase' },
    async run(app, capture) {
      await app.press('Add section');
      await app.press('Certifications');
      await capture('empty');
      await app.press('Add certification');
      await capture('form');
      await app.press('Close');
      await app.press('Section actions');
      await app.press('Delete section');
      await capture('delete');
    },
  },
];
