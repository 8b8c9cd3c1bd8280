import { html, type Html } from './html';

/** Returns SVG path data for a circle. */
export function getCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Renders an outline icon from path data on a 24 × 24 grid. */
export function renderIcon(pathData: string): Html {
  return html`<svg class="icon" viewBox="0 0 24 24"><path d="${pathData}" /></svg>`;
}
