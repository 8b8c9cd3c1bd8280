import { createFakeServices } from '../../../dev/services.fake';
import { buildResume } from '../../../tests/support/builders';
import { StorageFullError } from '../StorageFullError';
import { copyResumeImages, storeImage } from './imageFiles';

const resume = buildResume({ personal: { photoUri: 'images/photo.jpg', signatureUri: 'images/signature.png' } });

async function createServicesWithImages() {
  const services = createFakeServices();
  await services.documentFiles.writeFile('images/photo.jpg', 'photo');
  await services.documentFiles.writeFile('images/signature.png', 'signature');
  return services;
}

it('moves a temporary file into the images directory and returns its relative path', async () => {
  const services = createFakeServices();
  await services.cacheFiles.writeFile('crop.jpg', 'photo');

  const imagePath = await storeImage(services, services.cacheFiles.getUri('crop.jpg'), 'jpg');

  expect(imagePath).toMatch(/^images\/[\w-]+\.jpg$/);
  expect(await services.documentFiles.readText(imagePath)).toBe('photo');
});

it('copies an image to a new file of the same type', async () => {
  const services = await createServicesWithImages();

  const { signatureUri } = (await copyResumeImages(services, resume)).personal;

  expect(signatureUri).toMatch(/^images\/[0-9a-f-]{36}\.png$/);
  expect(await services.documentFiles.readText(signatureUri ?? '')).toBe('signature');
});

it('gives the copy no photo when the photo file is missing', async () => {
  const copy = await copyResumeImages(createFakeServices(), resume);

  expect(copy.personal.photoUri).toBeNull();
});

it('deletes the first copy when the second one fails', async () => {
  const services = await createServicesWithImages();
  const { copyFile } = services.documentFiles;
  jest
    .spyOn(services.documentFiles, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockRejectedValueOnce(new StorageFullError());

  await expect(copyResumeImages(services, resume)).rejects.toThrow(StorageFullError);

  expect(services.documentFiles.listAllPaths()).toEqual(['images/photo.jpg', 'images/signature.png']);
});
