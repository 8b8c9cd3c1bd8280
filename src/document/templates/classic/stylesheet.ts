import { css, type StylesheetFactory } from '../../styles/css';

export const createStylesheet: StylesheetFactory = (scaleFont) => css`
  .page {
    font-family: var(--sprout-serif), serif;
  }

  .header {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    padding-bottom: 4px;
    text-align: center;
  }

  .photo {
    grid-row: 1;
    width: 72px;
    height: 72px;
    margin: 0 auto 8px;
    border-radius: 50%;
  }

  .name {
    ${scaleFont(28, 31.5)};
    font-weight: 400;
  }

  .headline,
  .subtitle,
  .item-note {
    font-style: italic;
  }

  .contacts {
    margin-top: 8px;
  }

  .contact-dateOfBirth,
  .contact-nationality {
    color: var(--muted-color);
  }

  .heading {
    gap: 3.5mm;
    text-align: center;
  }

  .heading::before {
    content: '';
    flex: 1;
    border-top: 1px solid var(--accent-border);
  }

  .row-aside {
    ${scaleFont(9.5)};
  }

  .skill-grid {
    column-gap: 11.5mm;
  }

  .comma-list:not(.topic-skills) {
    text-align: center;
  }
`;
