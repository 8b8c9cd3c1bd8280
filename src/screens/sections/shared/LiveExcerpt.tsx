import { cloneDeep, debounce } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import type { Resume } from '../../../domain/resume/resumeSchema';
import type { SectionId } from '../../../domain/resume/sectionIds';
import { SectionExcerpt } from './SectionExcerpt';

const EXCERPT_DEBOUNCE_MS = 400;

interface LiveExcerptProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  sectionId: SectionId;
  /** Applies unvalidated `values` to the resume. */
  buildResume: (values: Values) => Resume;
}

/** The excerpt of a section with the unsaved values of `form`, updated when typing pauses. */
export function LiveExcerpt<Values extends FieldValues, Output>({
  form,
  sectionId,
  buildResume,
}: LiveExcerptProps<Values, Output>): ReactNode {
  const { getValues, subscribe } = form;
  const [values, setValues] = useState(() => cloneDeep(getValues()));
  const resume = useMemo(() => buildResume(values), [buildResume, values]);

  useEffect(() => {
    const scheduleUpdate = debounce(() => setValues(cloneDeep(getValues())), EXCERPT_DEBOUNCE_MS);
    const unsubscribe = subscribe({ formState: { values: true }, callback: () => scheduleUpdate() });
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [getValues, subscribe]);

  return <SectionExcerpt resume={resume} sectionId={sectionId} />;
}
