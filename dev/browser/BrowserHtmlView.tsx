import { type ReactElement, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { REPLACE_DOCUMENT_SCRIPT } from '../../src/platform/webView/replaceDocumentScript';
import { useLiveDocument } from '../../src/platform/webView/useLiveDocument';
import type { HtmlViewProps } from '../../src/services/interfaces/views';
import { enableFrameZoom } from './enableFrameZoom';

// The preview runs the script that a phone injects into its web view.
const replaceDocument = new Function(`return ${REPLACE_DOCUMENT_SCRIPT}`)();

export function BrowserHtmlView({
  html,
  contentWidthPx,
  width,
  height,
  isInteractive = false,
  onLoad,
}: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [zoom, setZoom] = useState(1);
  const scale = (Math.max(width, 1) / contentWidthPx) * zoom;
  const { initialHtml, handleInitialLoad } = useLiveDocument({ html, onLoad }, (nextHtml) => {
    replaceDocument(frameRef.current?.contentDocument, nextHtml).then(() => onLoad?.());
  });

  function handleFrameLoad(): void {
    const frameWindow = frameRef.current?.contentDocument?.defaultView;
    if (!frameWindow) return;
    enableFrameZoom(frameWindow, (nextZoom) => flushSync(() => setZoom(nextZoom)));
    frameWindow.addEventListener('click', (event) => event.preventDefault());
    handleInitialLoad();
  }

  return (
    <div inert={!isInteractive} style={{ width, height, flex: 'none', overflow: 'clip' }}>
      <iframe
        ref={frameRef}
        title="Document"
        data-testid="html-view"
        sandbox="allow-same-origin"
        scrolling={isInteractive ? 'auto' : 'no'}
        srcDoc={initialHtml}
        onLoad={handleFrameLoad}
        style={{
          display: 'block',
          border: 0,
          width: width / scale,
          height: height / scale,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </div>
  );
}
