import debounce from 'es-toolkit/compat/debounce';
import { shallow } from 'zustand/shallow';
import type { Settings } from '../domain/settings';
import { describeWriteFailure } from '../services/storage/describeWriteFailure';
import type { StorageServices } from '../services/storage/documentStorage';
import type { Library } from '../services/storage/library';
import { LibraryWriter } from '../services/storage/LibraryWriter';
import { loadLibrary } from '../services/storage/loadLibrary';
import { getLibrary, setLibrary, subscribeToLibrary } from './libraryState';
import { useSaveStatusStore } from './saveStatusStore';
import { dismissSnackbar, setPersistentSnackbar } from './snackbarStore';

const WRITE_DEBOUNCE_MS = 500;
// Continuous typing restarts the debounce timer on every keystroke, so the delay needs an upper bound.
const MAX_WRITE_DELAY_MS = 2000;

let activeSession: { writer: LibraryWriter; unsubscribe: () => void } | null = null;

const scheduleFlush = debounce(flushPendingWrites, WRITE_DEBOUNCE_MS, { maxWait: MAX_WRITE_DELAY_MS });

function clearWriteFailure(writer: LibraryWriter): void {
  useSaveStatusStore.setState({ saveStatus: writer.hasPendingWrites() ? 'saving' : 'saved' });
  setPersistentSnackbar(null);
}

function showWriteFailure(error: unknown): void {
  useSaveStatusStore.setState({ saveStatus: 'failed' });
  setPersistentSnackbar({
    text: describeWriteFailure(error, 'save your changes'),
    action: { label: 'Retry', onPress: flushPendingWrites },
  });
}

function handleLibraryChange(writer: LibraryWriter): void {
  writer.queueChanges();
  if (!writer.hasPendingWrites()) return;
  if (useSaveStatusStore.getState().saveStatus === 'saved') useSaveStatusStore.setState({ saveStatus: 'saving' });
  scheduleFlush();
}

/** Replaces the state of every store with `library`, and stores each later change. */
export function startPersistence(services: StorageServices, library: Library): void {
  stopPersistence();
  setLibrary(library);
  const writer = new LibraryWriter(services, { getLibrary, setLibrary });
  activeSession = { writer, unsubscribe: subscribeToLibrary(() => handleLibraryChange(writer)) };
  clearWriteFailure(writer);
  dismissSnackbar();
}

/** Stops storing changes. Pending writes are discarded, as they are when the process is terminated. */
export function stopPersistence(): void {
  scheduleFlush.cancel();
  activeSession?.unsubscribe();
  activeSession?.writer.discardPendingWrites();
  activeSession = null;
}

/** Stores all changes and reads the library again. Does nothing more when storing fails. */
export async function reloadLibrary(services: StorageServices, defaultSettings: Settings): Promise<void> {
  const initialLibrary = getLibrary();
  if (!(await flushPendingWrites())) return;
  const storedLibrary = await loadLibrary(services, defaultSettings);
  // `storedLibrary` can lack a change that was made while it loaded.
  if (!shallow(getLibrary(), initialLibrary)) return reloadLibrary(services, defaultSettings);
  startPersistence(services, storedLibrary);
}

export function getLibraryWriter(): LibraryWriter {
  if (!activeSession) throw new Error('getLibraryWriter was called before startPersistence');
  return activeSession.writer;
}

/** Stores all changes now and resolves to whether that succeeded. A failure is shown with a Retry action. */
export async function flushPendingWrites(): Promise<boolean> {
  scheduleFlush.cancel();
  const session = activeSession;
  if (!session) return false;
  try {
    await session.writer.flushWrites();
    if (session === activeSession) clearWriteFailure(session.writer);
    return true;
  } catch (error) {
    if (session === activeSession) showWriteFailure(error);
    return false;
  }
}
