import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    font-family: var(--nunito), var(--sprout-sans), sans-serif;
  }

  .header {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    margin: 0 -34px calc(var(--section-gap) + 6px);
    padding: 23px 34px 22px;
    border-radius: 7mm;
    background: var(--accent-tint);
  }

  .header-block:first-child .header {
    margin-top: -26px;
  }

  .identity {
    grid-area: 1 / 2;
  }

  .name {
    ${scaleFont(30, 33.75)};
    color: var(--accent);
  }

  .headline {
    margin-top: 1px;
    color: var(--title-color);
  }

  .contacts {
    ${scaleFont(9, 15)};
    grid-area: 2 / 2;
    column-gap: 6mm;
    margin-top: 8px;
  }

  .photo {
    grid-area: 1 / 1 / 3;
    width: 121px;
    height: 121px;
    margin-right: 7mm;
    border-radius: 6mm;
  }

  /* The timeline is the left border of every block, so it resumes on later pages. */
  .main .block:not(.letter) {
    margin-left: 11px;
    padding-left: 23px;
    border-left: 2px solid var(--accent-border);
  }

  .page-header ~ .main > .heading-block:first-child {
    --gap: 0px;
  }

  .letter-recipient {
    --gap: 40px;
  }

  .main .block.declaration:last-child {
    border-left-color: transparent;
  }

  .heading {
    ${scaleFont(11.5, 16.5)};
    align-items: flex-start;
    gap: 12px;
    margin-left: -36px;
  }

  .heading::after {
    content: none;
  }

  .heading-text {
    align-self: center;
  }

  .heading .icon {
    width: 24px;
    height: 24px;
    padding: 5px;
    border-radius: 50%;
    background: var(--accent);
    color: #fff;
  }

  .entry:not(.topic-projects) .block-content::before,
  .achievement .block-content::before {
    --ring-top: calc(var(--line-height) / 2 - 5px);
    content: '';
    display: block;
    box-sizing: border-box;
    width: 10px;
    height: 10px;
    margin: var(--ring-top) 0 calc(-10px - var(--ring-top)) -29px;
    border: 2px solid var(--accent);
    border-radius: 50%;
    background: #fff;
  }

  /* The continuation of an entry has no header row, and so no ring. */
  .block-content:not(:has(.row))::before {
    visibility: hidden;
  }

  .achievement .bullet {
    padding: 0;
  }

  .achievement .marker {
    display: none;
  }

  .row-aside {
    ${scaleFont(9.5)};
  }

  .entry.topic-projects.gap-entry {
    --gap: 7px;
  }

  .entry.topic-projects .block-content {
    padding: 7px 4mm;
    border: 1px solid var(--accent-border);
    border-radius: 3.5mm;
  }

  .entry.has-bullets.topic-projects .block-content {
    padding-bottom: 0;
    border-bottom: 0;
    border-radius: 3.5mm 3.5mm 0 0;
  }

  .entry-bullet.topic-projects {
    --gap: 0px;
  }

  .entry-bullet.topic-projects .block-content {
    padding: 1px 4mm 0;
    border: solid var(--accent-border);
    border-width: 0 1px;
  }

  .last-bullet.topic-projects .block-content {
    padding-bottom: 7px;
    border-bottom-width: 1px;
    border-radius: 0 0 3.5mm 3.5mm;
  }

  .topic-projects .subtitle {
    color: var(--accent);
  }

  .skill-chips .splittable {
    margin: -3px -4px -3px 0;
  }

  .skill {
    display: inline-flex;
    max-width: calc(100% - 4px);
    margin: 3px 4px 3px 0;
    padding: 3px 12px;
    border-radius: 13px;
    background: var(--accent-tint);
    color: var(--title-color);
    vertical-align: top;
  }

  .meter {
    width: 2.65em;
    height: 0.53em;
  }
`;
