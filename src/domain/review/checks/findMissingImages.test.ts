import { buildResume } from '../../../../tests/support/builders';
import { findMissingImages } from './findMissingImages';

const resume = buildResume({ personal: { photoUri: 'images/photo.jpg', signatureUri: 'images/signature.png' } });

it('points at the section whose file is missing', () => {
  expect(findMissingImages(resume, { photo: false, signature: true })).toMatchObject([
    { title: 'Add your signature again', target: { sectionId: 'signature' } },
  ]);
});

it('passes a missing file that the resume does not print', () => {
  expect(findMissingImages(buildResume(), { photo: true, signature: true })).toEqual([]);
});
