import { css } from './css';

/** The page box, its columns and the gaps between blocks. `bodyFont` holds the body's size and leading declarations. */
export function createPageStylesheet(bodyFont: string): string {
  return css`
    @page {
      margin: 0;
    }

    * {
      box-sizing: border-box;
      margin: 0;
    }

    html {
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: none;
      text-size-adjust: none;
    }

    .page {
      ${bodyFont};
      display: grid;
      grid-template-areas: 'sidebar . header' 'sidebar . main';
      grid-template-columns: var(--sidebar-width) 1fr var(--main-width);
      grid-template-rows: auto minmax(0, 1fr);
      width: var(--page-width);
      height: var(--page-height);
      padding: var(--margin-top) var(--margin-side) var(--margin-bottom) 0;
      overflow: hidden;
      /* Without this, WebKit pushes down the line at which the page would end before it is shrunk to fit. */
      contain: size;
      background: #fff;
      color: var(--body-color);
      font-synthesis: none;
      font-variant-ligatures: none;
      overflow-wrap: anywhere;
      text-rendering: geometricPrecision;
    }

    .page + .page {
      break-before: page;
    }

    .page-header {
      grid-area: header;
    }

    .main {
      grid-area: main;
    }

    .sidebar {
      grid-area: sidebar;
      margin-block: calc(-1 * var(--margin-top)) calc(-1 * var(--margin-bottom));
      padding-block: var(--margin-top) var(--margin-bottom);
    }

    .block {
      --gap: 0px;
      padding-top: var(--gap);
    }

    .block:first-child {
      padding-top: 0;
    }

    .page-header ~ .main > .block:first-child {
      padding-top: var(--gap);
    }

    .block-content {
      display: flow-root;
    }

    .gap-line {
      --gap: 1px;
    }

    .gap-entry {
      --gap: var(--entry-gap);
    }

    .gap-heading {
      --gap: var(--heading-gap);
    }

    .gap-section {
      --gap: var(--section-gap);
    }

    .link {
      color: inherit;
      text-decoration: none;
    }

    .separator {
      display: inline-block;
      width: 2px;
      height: 2px;
      margin: 0 0.36em;
      border-radius: 50%;
      background: var(--muted-color);
      vertical-align: 0.25em;
    }

    .icon {
      flex: none;
      fill: none;
      stroke: currentColor;
      stroke-linecap: round;
      stroke-linejoin: round;
      stroke-width: 2;
    }
  `;
}
