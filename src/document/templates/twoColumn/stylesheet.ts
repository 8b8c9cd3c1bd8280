import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    font-family: var(--sprout-sans), sans-serif;
    word-spacing: 0.05em;
  }

  /* The page box is slightly shorter than the paper. This continues the sidebar to the paper's edge. */
  @media print {
    .page {
      box-shadow: calc(var(--sidebar-width) - var(--page-width)) 4px var(--accent);
    }
  }

  .name,
  .heading,
  .subject {
    font-family: var(--sprout-serif), serif;
  }

  .name {
    ${scaleFont(34, 37.5)};
    letter-spacing: -0.01em;
  }

  .headline {
    ${scaleFont(13.5, 18)};
    margin-top: 4px;
  }

  .contacts {
    ${scaleFont(9.5, 15)};
    column-gap: 8mm;
    margin: 11px 0 4px;
  }

  .heading {
    ${scaleFont(10.5)};
    padding-bottom: 3px;
    border-bottom: 1px solid var(--hairline-color);
  }

  .heading::after {
    content: none;
  }

  .title {
    ${scaleFont(11)};
  }

  .subtitle {
    color: var(--accent);
  }

  .sidebar {
    --title-color: #fff;
    --muted-color: var(--accent-tint);
    --hairline-color: var(--accent-highlight);
    padding-inline: 10mm;
    background: var(--accent);
    color: #fff;
  }

  .sidebar .heading {
    color: inherit;
  }

  .sidebar .gap-section {
    --gap: calc(var(--section-gap) + var(--entry-gap));
  }

  .sidebar .gap-heading {
    --gap: calc(var(--heading-gap) + 3px);
  }

  .sidebar .gap-line {
    --gap: calc(var(--heading-gap) - 3px);
  }

  .photo {
    width: 167px;
    height: 167px;
    margin: 0 auto;
    border-radius: 50%;
  }

  .sidebar .fact-label {
    ${scaleFont(8.5, 10.5)};
    display: block;
  }

  .item-row {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 3mm;
  }

  .item-note {
    ${scaleFont(9)};
    margin-block: -2px;
  }

  .bar-track {
    margin: 4px 0 5px;
    border-radius: 2px;
    background: var(--accent-highlight);
  }

  .bar {
    height: 3px;
    border-radius: 2px;
    background: #fff;
  }
`;
