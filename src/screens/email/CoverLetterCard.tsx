import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SegmentedControl, type SegmentOption } from '../../components/controls/SegmentedControl';
import { FormCard } from '../../components/forms/FormCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { isCompanyRequired, NEW_TEXT_ID, selectLetter, type EmailFormValues } from '../../domain/coverLetter/emailForm';
import { getAddressedLetterBody } from '../../domain/coverLetter/resolveEmail';
import { MAX_LENGTH } from '../../domain/limits';
import { useCoverLetters } from '../../hooks/useCoverLetters';
import { useCurrentResume } from '../../hooks/useCurrentResume';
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
  const resume = useCurrentResume();
  const coverLetters = useCoverLetters();
  // `useWatch` types every field as optional.
  const values = { ...form.getValues(), ...useWatch({ control: form.control }) };
  const letterBody = getAddressedLetterBody(values, resume, coverLetters);
  const hasLetter = letterBody !== null;
  const needsCompany = isCompanyRequired(values, coverLetters);

  function handleLetterChange(letterId: string): void {
    const nextValues = selectLetter(values, letterId, coverLetters);
    for (const fieldName of ['letterId', 'addressee', 'company'] as const) {
      form.setValue(fieldName, nextValues[fieldName], { shouldDirty: true });
    }
    form.clearErrors(['newText', 'company']);
  }

  return (
    <FormCard title="Cover letter">
      <LetterSelector coverLetters={coverLetters} letterId={values.letterId} onChange={handleLetterChange} />
      {values.letterId === NEW_TEXT_ID && (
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
          value={values.letterFormat}
          onChange={(letterFormat) => form.setValue('letterFormat', letterFormat, { shouldDirty: true })}
        />
      )}
      {hasLetter && values.letterFormat === 'pdf' && <LetterAttachment form={form} />}
      {letterBody ? (
        <LetterExcerpt
          body={letterBody}
          values={{ company: values.company.trim(), fullName: resume.personal.fullName }}
        />
      ) : null}
    </FormCard>
  );
}
