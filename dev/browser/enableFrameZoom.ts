import { clamp } from 'es-toolkit';

const DOUBLE_CLICK_ZOOM = 2;
const MAX_ZOOM = 4;
const ZOOM_PER_WHEEL_PX = 0.01;

// An iframe ignores the viewport tag, so this keeps the layout width while zooming narrows the frame.
function createViewportCss(zoom: number): string {
  return `html { width: ${zoom * 100}vw; scrollbar-width: none; user-select: none; }`;
}

/**
 * Zooms `frameWindow` around the pointer on a double click, a double tap or a trackpad pinch.
 * `resizeFrame` must resize the frame synchronously.
 */
export function enableFrameZoom(frameWindow: typeof window, resizeFrame: (zoom: number) => void): void {
  let zoom = 1;
  const viewportSheet = new frameWindow.CSSStyleSheet();
  viewportSheet.replaceSync(createViewportCss(zoom));
  frameWindow.document.adoptedStyleSheets = [viewportSheet];

  function zoomAtPointer(nextZoom: number, { pageX, pageY, clientX, clientY }: MouseEvent): void {
    const ratio = zoom / nextZoom;
    zoom = nextZoom;
    viewportSheet.replaceSync(createViewportCss(zoom));
    resizeFrame(zoom);
    frameWindow.scrollTo(pageX - clientX * ratio, pageY - clientY * ratio);
  }

  function handleWheel(event: WheelEvent): void {
    // Browsers report a trackpad pinch as a wheel event with ctrlKey.
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomAtPointer(clamp(zoom - event.deltaY * ZOOM_PER_WHEEL_PX, 1, MAX_ZOOM), event);
  }

  frameWindow.addEventListener('dblclick', (event) => zoomAtPointer(zoom === 1 ? DOUBLE_CLICK_ZOOM : 1, event));
  frameWindow.addEventListener('wheel', handleWheel, { passive: false });
}
