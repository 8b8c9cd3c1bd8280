import { buildResume, buildSettings } from '../../../tests/support/builders';
import { switchTemplate } from './templateDefaults';

const modern = { id: 'modern', defaultAccentColor: '#1F4FB8', defaultSectionOrder: ['skills'] };

it('changes only the template and its accent', () => {
  const resume = buildResume();

  expect(switchTemplate(resume, modern, buildSettings())).toEqual({
    ...resume,
    templateId: 'modern',
    accentColor: '#1F4FB8',
  });
});

it('prefers the default accent from the settings', () => {
  const settings = buildSettings({ accentColorByTemplateId: { modern: '#A3266B' } });

  expect(switchTemplate(buildResume(), modern, settings).accentColor).toBe('#A3266B');
});

it('keeps an accent that the user chose for the resume', () => {
  const resume = buildResume({ accentColor: '#0B6B6B', hasCustomAccentColor: true });

  expect(switchTemplate(resume, modern, buildSettings()).accentColor).toBe('#0B6B6B');
});
