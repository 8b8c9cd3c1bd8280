import { encodeFakeImage, decodeFakeImage } from '../../dev/fakeImage';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import type { ImageKind } from '../../src/domain/images/imageKind';
import { buildResume, type ResumeOverrides } from './builders';
import { readStoredResume, renderApp } from './renderApp';

const RESUME_ID = 'resume-1';

export const EXISTING_PATHS = { photo: 'images/photo.jpg', signature: 'images/signature.png' };

export function renderImageScreen(kind: ImageKind, overrides: ResumeOverrides = {}, services = createFakeServices()) {
  const resume = buildResume({ id: RESUME_ID, ...overrides });
  return renderApp({ services, resumes: [resume], url: `/resume/${RESUME_ID}/${kind}` });
}

/** Opens the screen of a resume that already has a 600 x 600 image at `EXISTING_PATHS[kind]`. */
export async function renderWithExistingImage(kind: ImageKind) {
  const services = createFakeServices();
  const mimeType = kind === 'photo' ? 'image/jpeg' : 'image/png';
  await services.documentFiles.writeFile(EXISTING_PATHS[kind], encodeFakeImage({ width: 600, height: 600, mimeType }));
  return renderImageScreen(kind, { personal: { [`${kind}Uri`]: EXISTING_PATHS[kind] } }, services);
}

export async function readStoredPath(services: FakeServices, kind: ImageKind) {
  return (await readStoredResume(services, RESUME_ID)).personal[`${kind}Uri`];
}

export async function readStoredBytes(services: FakeServices, kind: ImageKind) {
  const path = await readStoredPath(services, kind);
  if (path === null) throw new Error(`The stored resume has no ${kind}`);
  return services.documentFiles.readBytes(path);
}

export async function readStoredImage(services: FakeServices, kind: ImageKind) {
  return decodeFakeImage(await readStoredBytes(services, kind));
}
