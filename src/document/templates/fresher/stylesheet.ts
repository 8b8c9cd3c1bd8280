import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    font-family: var(--sprout-sans), sans-serif;
    word-spacing: 0.05em;
  }

  .header {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    grid-template-rows: auto 1fr;
  }

  .name {
    ${scaleFont(28, 31.5)};
  }

  .headline {
    font-weight: 600;
  }

  .contacts {
    ${scaleFont(9.5, 15)};
    grid-area: 2 / 1;
    align-content: start;
    column-gap: 6mm;
    margin-top: 7px;
  }

  .photo {
    grid-area: 1 / 2 / 3;
    width: 98px;
    height: 113px;
    margin-left: 6mm;
    border-radius: 4px;
  }

  .main .block-content {
    padding-inline: 3mm;
  }

  .main .heading-block .block-content,
  .main .letter .block-content {
    padding-inline: 0;
  }

  .heading {
    ${scaleFont(9, 12)};
    align-items: flex-end;
    gap: 0;
  }

  .heading-text {
    min-width: 36mm;
    padding: 2px 3mm;
    border-radius: 5px 5px 0 0;
    background: var(--accent);
    color: #fff;
  }

  .row-aside,
  .note,
  .table-period {
    ${scaleFont(9.5)};
    color: var(--muted-color);
  }

  .table-header,
  .entry.topic-education {
    --gap: 0px;
  }

  .table-header .block-content {
    ${scaleFont(9)};
    padding-block: 2px;
    background: var(--accent-tint);
    color: var(--accent);
    font-weight: 600;
  }

  .entry.topic-education .block-content {
    padding-block: 4px 5px;
    border-bottom: 1px solid var(--accent-border);
  }

  .table-row {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 34mm 27mm;
    align-items: baseline;
    column-gap: 3mm;
  }

  .table-period {
    margin-block: -2px;
  }

  .table-grade {
    color: var(--accent);
    font-weight: 600;
    text-align: right;
  }

  .entry-bullet.topic-projects {
    --gap: 0px;
  }

  .entry.topic-projects .block-content,
  .entry-bullet.topic-projects .block-content {
    padding-left: calc(3mm - 2px);
    border-left: 2px solid var(--accent-border);
  }

  .topic-projects .subtitle {
    color: var(--muted-color);
  }

  .topic-projects .row-aside {
    ${scaleFont(9)};
    color: var(--accent);
    font-weight: 600;
  }

  .skill-grid {
    column-gap: 7mm;
  }

  .skill {
    padding-right: 7mm;
  }

  .meter {
    width: 3.4em;
    height: 0.68em;
  }
`;
