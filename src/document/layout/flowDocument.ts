import type { DocumentLanguage } from '../../domain/resume/resumeSchema';
import type { Columns } from '../blocks/block';
import type { FontSubset, LoadedFont } from '../fonts/fontFaces';
import type { DocumentScale } from '../styles/documentScale';
import type { Template } from '../templates/template';
import type { Paper } from './paper';

/** A resume or a letter before pagination, with everything that rendering it needs. */
export interface FlowDocument {
  title: string;
  language: DocumentLanguage;
  template: Template;
  accentColor: string;
  scale: DocumentScale;
  paper: Paper;
  fontSubset: FontSubset;
  fonts: LoadedFont[];
  columns: Columns;
}
