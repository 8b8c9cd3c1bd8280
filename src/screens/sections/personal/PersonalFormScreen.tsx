import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import { getSectionLabels } from '../../../components/resume/sectionLabels';
import type { Personal, Resume } from '../../../domain/resume/resumeSchema';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { updateResume } from '../../../store/resumeStore';
import { LiveExcerpt } from '../shared/LiveExcerpt';
import { SectionMenuButton } from '../shared/SectionMenuButton';
import { SectionTip } from '../shared/SectionTip';

interface PersonalFormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  sectionId: 'personal' | 'headline' | 'objective' | 'declaration';
  form: SchemaForm<Values, Output>;
  /** Converts the values whose shape differs from the stored one, for the excerpt. */
  getExcerptFields?: (values: Values) => Partial<Personal>;
}

function mergePersonal(resume: Resume, fields: Partial<Personal>): Resume {
  return { ...resume, personal: { ...resume.personal, ...fields } };
}

/** The frame of the four forms whose fields are stored in `resume.personal`. */
export function PersonalFormScreen<Values extends FieldValues, Output extends Partial<Personal>>({
  sectionId,
  form,
  getExcerptFields,
  children,
}: PersonalFormScreenProps<Values, Output>): ReactNode {
  const resume = useCurrentResume();
  const hasHeading = sectionId === 'objective' || sectionId === 'declaration';
  return (
    <FormScreen
      title={getSectionLabels(resume, sectionId).title}
      form={form}
      draftId={{ ownerId: resume.id, formName: sectionId }}
      headerAction={hasHeading && <SectionMenuButton sectionId={sectionId} />}
      onSave={(fields) => updateResume(resume.id, (current) => mergePersonal(current, fields))}
    >
      {children}
      <LiveExcerpt
        form={form}
        sectionId={sectionId}
        buildResume={(values) => mergePersonal(resume, { ...values, ...getExcerptFields?.(values) })}
      />
      <SectionTip topic={sectionId} />
    </FormScreen>
  );
}
