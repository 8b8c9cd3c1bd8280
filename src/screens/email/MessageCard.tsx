import type { ReactNode } from 'react';
import { FormCard } from '../../components/forms/FormCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { MAX_LENGTH } from '../../domain/limits';
import { normalizeEmail } from '../../domain/text/email';
import type { Pdf } from '../../hooks/usePdf';
import type { EmailForm } from './EmailForm';
import { ResumeAttachment } from './ResumeAttachment';

interface MessageCardProps {
  form: EmailForm;
  resumePdf: Pdf;
}

export function MessageCard({ form, resumePdf }: MessageCardProps): ReactNode {
  return (
    <FormCard>
      <FormTextField
        form={form}
        name="recipient"
        nextName="subject"
        label="To (optional)"
        placeholder="e.g. careers@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        // Autofill would offer the sender's own address.
        autoComplete="off"
        normalizeText={normalizeEmail}
      />
      <FormTextField form={form} name="subject" label="Subject" characterLimit={MAX_LENGTH.singleLine} />
      <ResumeAttachment pdf={resumePdf} />
    </FormCard>
  );
}
