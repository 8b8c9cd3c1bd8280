import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    --heading-rule-color: var(--accent);
    font-family: var(--sprout-sans), sans-serif;
    word-spacing: 0.05em;
  }

  .header {
    display: flex;
    align-items: flex-end;
    gap: 6mm;
    padding-bottom: 8px;
    border-bottom: 4px solid var(--accent);
  }

  .identity {
    flex: 1;
    min-width: 0;
  }

  .name {
    ${scaleFont(24, 26.25)};
  }

  .headline {
    ${scaleFont(11, 14.25)};
    font-weight: 600;
  }

  .contacts {
    ${scaleFont(9, 12)};
    display: block;
    max-width: 52%;
    text-align: right;
  }

  .heading {
    ${scaleFont(9.5, 12.75)};
    gap: 2.5mm;
  }

  .title {
    ${scaleFont(10)};
  }

  .subtitle {
    color: var(--accent);
  }

  .signature-image {
    height: 8mm;
    margin-bottom: 0;
  }
`;
