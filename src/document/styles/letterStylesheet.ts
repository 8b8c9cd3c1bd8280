import { css, type StylesheetFactory } from './css';

export const createLetterStylesheet: StylesheetFactory = (scaleFont) => css`
  .letter,
  .letter .row-aside {
    ${scaleFont(10.5, 16.5)};
    font-family: inherit;
  }

  .letter-recipient {
    --gap: 60px;
  }

  .letter-paragraph {
    --gap: 14px;
  }

  .letter-recipient + .letter {
    --gap: 45px;
  }

  .letter-subject + .letter {
    --gap: 25px;
  }

  .letter-addressee,
  .letter-company {
    display: block;
  }

  .letter-addressee,
  .letter-signer {
    color: var(--title-color);
    font-weight: 600;
  }

  .subject {
    ${scaleFont(14, 19.5)};
    display: flex;
    align-items: center;
    gap: 3mm;
    color: var(--accent);
    font-weight: 600;
  }

  .subject::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--hairline-color);
  }

  .letter .paragraph {
    max-width: 160mm;
    margin-inline-end: auto;
  }

  .letter-signature {
    display: block;
    width: 60mm;
    height: 15mm;
    margin: 8px 0 6px;
    object-fit: contain;
    object-position: left;
  }

  [dir='rtl'] > .letter-signature {
    object-position: right;
  }
`;
