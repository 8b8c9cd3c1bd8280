import type { SchemaForm } from '../../components/forms/useSchemaForm';
import type { EmailFormValues } from '../../domain/coverLetter/emailForm';

export type EmailForm = SchemaForm<EmailFormValues, EmailFormValues>;
