import { clamp } from 'es-toolkit';

const DOUBLE_CLICK_ZOOM = 2;
const MAX_ZOOM = 4;
const ZOOM_PER_WHEEL_PX = 0.01;

/**
 * Zooms `frameWindow` around the pointer on a double click, a double tap or a trackpad pinch.
 * `applyZoom` must resize the frame synchronously.
 */
export function listenForZoom(frameWindow: Window, applyZoom: (zoom: number) => void): void {
  let zoom = 1;

  function zoomAtPointer(nextZoom: number, { pageX, pageY, clientX, clientY }: MouseEvent): void {
    const ratio = zoom / nextZoom;
    zoom = nextZoom;
    applyZoom(zoom);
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
