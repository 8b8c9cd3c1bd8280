import { partition } from 'es-toolkit';
import { getTextDirection } from '../content/getTextDirection';
import { getTranslation } from '../content/getTranslation';
import type { ContentSection, ResumeContent } from '../content/resumeContent';
import { html, type Html } from '../markup/html';
import { renderText } from '../markup/renderText';
import type { Template } from '../templates/template';
import { HEADER_BLOCK_CLASS, type Block, type Columns } from './block';
import { buildSectionBlocks } from './buildSectionBlocks';

function renderHeader({ fullName, headline, contacts }: ResumeContent, template: Template, photo: Html | null): Html {
  const contactGroups = template.renderContacts(contacts);
  return html`<div class="header ${photo && 'has-photo'}">
    <div class="identity">
      <h1 class="name" dir="${getTextDirection(fullName)}">${fullName}</h1>
      ${headline && html`<p class="headline" dir="${getTextDirection(headline)}">${renderText(headline)}</p>`}
    </div>
    ${contactGroups.length > 0 && html`<div class="contacts">${contactGroups}</div>`} ${photo}
  </div>`;
}

/** Builds the top of the first page, which a resume and its cover letter share. */
export function buildHeaderColumns(content: ResumeContent, template: Template): Columns {
  const { sidebar, hasPhoto } = template;
  const photo = hasPhoto && content.photoUri ? html`<img class="photo" src="${content.photoUri}" alt="" />` : null;
  const header = renderHeader(content, template, sidebar ? null : photo);
  return {
    main: [{ className: HEADER_BLOCK_CLASS, gap: 'none', content: header }],
    sidebar: sidebar?.buildHeaderBlocks(content, photo) ?? [],
  };
}

export function buildSectionColumns({ sections, language }: ResumeContent, template: Template): Columns {
  const sidebarTopics = template.sidebar?.topics ?? [];
  const [sidebarSections, mainSections] = partition(sections, ({ topic }) => sidebarTopics.includes(topic));
  const buildBlocks = (section: ContentSection): Block[] =>
    buildSectionBlocks(section, template, getTranslation(language));
  return { main: mainSections.flatMap(buildBlocks), sidebar: sidebarSections.flatMap(buildBlocks) };
}

export function buildResumeColumns(content: ResumeContent, template: Template): Columns {
  const header = buildHeaderColumns(content, template);
  const sections = buildSectionColumns(content, template);
  return { main: [...header.main, ...sections.main], sidebar: [...header.sidebar, ...sections.sidebar] };
}
