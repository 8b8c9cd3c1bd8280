import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../src/AppRoot';
import { createBrowserServices } from './createBrowserServices';
import { DesktopPreview } from './DesktopPreview';
import { DevPanel } from './DevPanel';
import { localStorageMap } from './localStorageMap';
import { loadModes } from './previewStorage';

const wideWindowQuery = matchMedia('(min-width: 760px)');
const modes = loadModes(localStorageMap);
const services = createBrowserServices(modes);
const isInsideDesktopPreview = window.frameElement !== null;

function reloadModes(): void {
  Object.assign(modes, loadModes(localStorageMap));
}

// The desktop preview's dev panel runs in the parent window, so its changes arrive as storage events.
window.addEventListener('storage', reloadModes);
wideWindowQuery.addEventListener('change', () => location.reload());

if (wideWindowQuery.matches) {
  registerRootComponent(() => (
    <DesktopPreview>
      <DevPanel services={services} isInitiallyOpen onModesChange={reloadModes} />
    </DesktopPreview>
  ));
} else {
  registerRootComponent(() => <AppRoot services={services} />);
  if (!isInsideDesktopPreview) {
    const panelContainer = document.body.appendChild(document.createElement('aside'));
    createRoot(panelContainer).render(<DevPanel services={services} onModesChange={reloadModes} />);
  }
}
