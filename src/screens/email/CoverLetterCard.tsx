import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SegmentedControl, type SegmentOption } from '../../components/controls/SegmentedControl';
import { FormCard } from '../../components/forms/FormCard';
import { FormTextField } from '../../components/forms/FormTextField';
import {
  findSelectedLetter,
  isCompanyRequired,
  NEW_TEXT_ID,
  selectLetter,
  type EmailFormValues,
} from '../../domain/coverLetter/emailForm';
import { MAX_LENGTH } from '../../domain/limits';
import { useCoverLetters } from '../../hooks/useCoverLetters';
import { ADDRESSEE_FIELD_PROPS, COMPANY_FIELD_PROPS } from '../letters/letterFieldProps';
import type { EmailForm } from './EmailForm';
import { LetterAttachment } from './LetterAttachment';
import { LetterExcerpt } from './LetterExcerpt';
import { LetterSelector } from './LetterSelector';

const FORMAT_OPTIONS: SegmentOption<EmailFormValues['letterFormat']>[] = [
  { value: 'body', label: 'As email body' },
  { value: 'pdf', label: 'As attached PDF' },
];

export function CoverLetterCard({ form }: { form: EmailForm }): ReactNode {
  const coverLetters = useCoverLetters();
  // Only what decides which fields are shown is watched, so that a keystroke does not re-render the other fields.
  const { letterId, letterFormat, hasLetter, needsCompany } = useWatch({
    control: form.control,
    compute: (values) => ({
      letterId: values.letterId,
      letterFormat: values.letterFormat,
      hasLetter: findSelectedLetter(values, coverLetters) !== undefined,
      needsCompany: isCompanyRequired(values, coverLetters),
    }),
  });

  function handleLetterChange(nextLetterId: string): void {
    const nextValues = selectLetter(form.getValues(), nextLetterId, coverLetters);
    for (const fieldName of ['letterId', 'addressee', 'company'] as const) {
      form.setValue(fieldName, nextValues[fieldName], { shouldDirty: true });
    }
    form.clearErrors(['newText', 'company']);
  }

  return (
    <FormCard title="Cover letter">
      <LetterSelector coverLetters={coverLetters} letterId={letterId} onChange={handleLetterChange} />
      {letterId === NEW_TEXT_ID && (
        <FormTextField
          multiline
          isRequired
          form={form}
          name="newText"
          label="Your letter"
          helperText="Fills in {company} and {fullName}"
          minLineCount={5}
          characterLimit={MAX_LENGTH.letterBody}
        />
      )}
      {(hasLetter || needsCompany) && (
        <FormTextField
          {...COMPANY_FIELD_PROPS}
          form={form}
          nextName={hasLetter ? 'addressee' : undefined}
          isRequired={needsCompany}
        />
      )}
      {hasLetter && <FormTextField {...ADDRESSEE_FIELD_PROPS} form={form} />}
      {hasLetter && (
        <SegmentedControl
          label="Send the letter"
          options={FORMAT_OPTIONS}
          value={letterFormat}
          onChange={(format) => form.setValue('letterFormat', format, { shouldDirty: true })}
        />
      )}
      {hasLetter && letterFormat === 'pdf' && <LetterAttachment form={form} />}
      <LetterExcerpt form={form} />
    </FormCard>
  );
}
