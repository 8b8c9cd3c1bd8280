import { type ReactElement, type ReactNode, type SyntheticEvent, useState } from 'react';

// The address bar follows the app's route, so that a reload returns to the same screen.
function handleFrameLoad({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>): void {
  contentWindow?.navigation?.addEventListener('currententrychange', () => {
    history.replaceState(null, '', contentWindow.location.href);
  });
}

/** Runs the app in an iframe, so that its window has a phone's dimensions, with `children` beside it. */
export function DesktopPreview({ children }: { children: ReactNode }): ReactElement {
  const [initialUrl] = useState(location.href);
  return (
    <main className="desktop-preview">
      <iframe title="Hireleaf" src={initialUrl} onLoad={handleFrameLoad} />
      {children}
    </main>
  );
}
