import type { Finding } from '../finding';

export function findPageOverflow(hasShortSecondPage: boolean): Finding[] {
  if (!hasShortSecondPage) return [];
  return [
    { title: 'Fit to one page', message: 'Only a few lines run on to the second page.', target: { kind: 'style' } },
  ];
}
