import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    --indent: 36mm;
    font-family: var(--sprout-serif), serif;
  }

  .contacts,
  .heading,
  .row-aside,
  .entry-link,
  .signature-line {
    font-family: var(--sprout-sans), sans-serif;
    word-spacing: 0.05em;
  }

  .identity {
    padding-bottom: 24px;
    border-bottom: 2px solid var(--title-color);
  }

  .name {
    ${scaleFont(44, 48)};
    font-weight: 300;
    letter-spacing: -0.02em;
  }

  .headline {
    ${scaleFont(14, 19.5)};
    /* Parsers join the headline to the name when their baselines are closer than half the name's size. */
    margin-top: 4px;
  }

  .headline,
  .subtitle {
    font-style: italic;
  }

  .contacts {
    ${scaleFont(9.5)};
    column-gap: 4mm;
    margin: 11px 0 0 var(--indent);
  }

  .contact-stack {
    flex: 1 1 auto;
  }

  .main .block {
    padding-left: var(--indent);
  }

  .main .heading-block {
    padding-left: 0;
  }

  .heading {
    ${scaleFont(9.5, 12.75)};
  }

  .topic-objective .paragraph {
    ${scaleFont(11.5, 16.5)};
    color: var(--title-color);
  }

  .achievement .bullet {
    padding: 0;
  }

  .achievement .marker {
    display: none;
  }

  .skill-grid {
    column-gap: 4mm;
  }
`;
