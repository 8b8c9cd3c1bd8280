import { css, type StylesheetFactory } from './css';

export const createHeaderStylesheet: StylesheetFactory = (scaleFont) => css`
  .header {
    text-align: left;
  }

  .name {
    color: var(--title-color);
    font-weight: 600;
  }

  .headline {
    ${scaleFont(12, 16.5)};
    color: var(--accent);
  }

  .photo {
    display: block;
    object-fit: cover;
  }

  .contacts {
    ${scaleFont(9)};
    display: flex;
    flex-wrap: wrap;
    column-gap: 5mm;
  }

  .contact-stack {
    display: flex;
    flex-direction: column;
  }

  .contact-line {
    width: 100%;
  }

  .contact {
    display: inline-block;
  }

  .icon-contact {
    display: flex;
    align-items: baseline;
    gap: 0.55em;
  }

  .icon-contact .icon {
    width: 1.08em;
    height: 1.08em;
    margin-top: -0.4em;
    color: var(--accent);
    transform: translateY(0.19em);
  }
`;
