import { css, type StylesheetFactory } from './css';

export const createSectionStylesheet: StylesheetFactory = (scaleFont) => css`
  .heading {
    ${scaleFont(10)};
    display: flex;
    align-items: center;
    gap: 3mm;
    color: var(--accent);
    font-weight: 600;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }

  .heading::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--heading-rule-color, var(--accent-border));
  }

  .paragraph {
    white-space: pre-line;
  }

  .paragraph .hyphenated,
  .row-main .hyphenated {
    white-space: nowrap;
  }

  .row {
    display: flex;
    align-items: baseline;
    gap: 5mm;
  }

  .row-main {
    flex: 1;
    min-width: 0;
  }

  .row-aside {
    max-width: 42%;
    /* Baselines round differently at each device scale. This keeps that out of the row's height. */
    margin-block: -2px;
    text-align: end;
  }

  .row-aside,
  .note,
  .item-note,
  .fact-label,
  .signature-line {
    color: var(--muted-color);
  }

  .row-aside,
  .note,
  .entry-link,
  .signature-line {
    ${scaleFont(9)};
  }

  .title {
    ${scaleFont(10.5)};
  }

  /* A field of another size must not make its line taller. */
  .title,
  .note {
    line-height: 1;
  }

  .title,
  .group-name {
    color: var(--title-color);
    font-weight: 600;
  }

  .entry-link,
  .marker {
    color: var(--accent);
  }

  .entry .paragraph {
    padding-top: 1px;
  }

  .bullet {
    display: flex;
    padding-inline-start: 3.6mm;
  }

  .marker {
    flex: none;
    width: 3.6mm;
    margin-inline-start: -3.6mm;
  }

  /* A zero flex basis spares the engine from computing the intrinsic widths of the text. */
  .bullet > :last-child {
    flex: 1;
    min-width: 0;
  }

  .skill-grid {
    display: grid;
    grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
    column-gap: 5mm;
  }

  .skill {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 2mm;
  }

  .meter {
    flex: none;
    width: 3em;
    height: 0.6em;
  }

  .meter-filled {
    fill: var(--accent);
  }

  .meter-empty {
    fill: var(--accent-border);
  }

  .declaration-row {
    display: flex;
    gap: 8mm;
  }

  .declaration-statement {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 4px;
    min-width: 0;
  }

  .facts {
    display: flex;
    flex-wrap: wrap;
    column-gap: 7mm;
    margin-top: auto;
  }

  .fact-label {
    margin-right: 0.25em;
  }

  .signature {
    align-self: flex-end;
    min-width: 38mm;
    max-width: min(60mm, 40%);
    text-align: center;
  }

  .signature-image {
    display: block;
    width: 38mm;
    height: 10mm;
    margin: 0 auto 1px;
    object-fit: contain;
  }

  .signature-line {
    padding-top: 1px;
    border-top: 1px solid var(--hairline-color);
  }
`;
