import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    --heading-rule-color: var(--hairline-color);
    --column-width: calc((var(--main-width) - 15mm) / 4);
    font-family: var(--inter), sans-serif;
  }

  .header {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    grid-template-rows: 1fr auto;
    margin: 0 calc(-1 * var(--margin-side)) 6px;
    background: var(--accent);
    color: #fff;
  }

  .header-block:first-child .header {
    margin-top: calc(-1 * var(--margin-top));
  }

  .identity {
    grid-area: 1 / 1;
    align-self: center;
    padding: 42px var(--margin-side) 21px;
  }

  .identity:only-child {
    padding-bottom: 42px;
  }

  .name {
    ${scaleFont(31, 36)};
    color: inherit;
    letter-spacing: -0.02em;
  }

  .headline {
    margin-top: 2px;
    color: inherit;
  }

  .contacts {
    ${scaleFont(8.5, 15)};
    grid-area: 2 / 1;
    padding: 12px var(--margin-side) 11px;
    background: var(--accent-shade);
  }

  .has-photo .identity,
  .has-photo .contacts {
    padding-right: calc(var(--margin-side) + 40mm);
  }

  .icon-contact .icon {
    color: var(--accent-border);
  }

  .photo {
    grid-area: 1 / 1 / 3;
    justify-self: end;
    width: 136px;
    height: 136px;
    margin: 33px var(--margin-side) 29px;
    border: 3px solid #fff;
    border-radius: 50%;
    background: #fff;
  }

  .row-aside {
    flex: none;
    width: var(--column-width);
    text-align: start;
  }

  .letter .row-aside {
    text-align: end;
  }

  .title {
    ${scaleFont(10)};
  }

  .entry .paragraph,
  .entry-link,
  .bullet {
    margin-left: calc(var(--column-width) + 5mm);
  }

  .skill {
    flex-direction: column;
  }

  .skill-row + .skill-row,
  .achievement + .achievement {
    --gap: var(--heading-gap);
  }

  .meter {
    width: 101%;
    height: 3px;
    margin: 5px 0 3px;
  }
`;
