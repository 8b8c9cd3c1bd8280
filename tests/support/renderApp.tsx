import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { writeSeedData, type SeedData } from '../../dev/seed/writeSeedData';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import { createStandInModes } from '../../dev/standInModes';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { ServicesContext } from '../../src/hooks/useServices';
import { NOW } from './builders';

const WRITE_DEBOUNCE_MS = 500;

interface RenderAppOptions extends SeedData {
  url?: string;
  services?: FakeServices;
}

/** Stores the given documents and launches the app at `url` through its real routes, with fake timers set to `NOW`. */
export async function renderApp({ url = '/', services = createFakeServices(), ...seedData }: RenderAppOptions = {}) {
  // A second store over the same entries keeps seeding out of the test's failure modes and recorded writes.
  const keyValueStore = createFakeKeyValueStore(createStandInModes(), services.keyValueStore.entries);
  await writeSeedData({ ...services, keyValueStore }, seedData);

  jest.useFakeTimers({ now: NOW });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return services;
}

/** Terminates the app without flushing pending writes, then launches it again on the same storage. */
export function restartApp(services: FakeServices, url = '/') {
  screen.unmount();
  return renderApp({ services, url });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForWrites() {
  return advanceTime(WRITE_DEBOUNCE_MS);
}

export async function readStoredResume(services: FakeServices, resumeId: string): Promise<Resume> {
  await waitForWrites();
  return JSON.parse(services.keyValueStore.entries.get(`resume:${resumeId}`) ?? 'null');
}

/** Presses the control with this role and accessible name, and lets the promises that it starts settle. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Presses a button twice before the app renders the result of the first press. */
export async function doublePressButton(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

/** Replaces the text of the field with this label, then leaves the field. */
export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await advanceTime(0);
}
