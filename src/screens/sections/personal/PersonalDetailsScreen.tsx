import { subYears } from 'date-fns/subYears';
import type { ReactNode } from 'react';
import { FormCard } from '../../../components/forms/FormCard';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { getPersonalFormValues, personalFormSchema } from '../../../domain/forms/personalForms';
import { MAX_LENGTH } from '../../../domain/limits';
import { normalizeEmail } from '../../../domain/text/email';
import { normalizePhone } from '../../../domain/text/phone';
import { useCurrentResume } from '../../../hooks/useCurrentResume';
import { DateField } from '../fields/DateField';
import { LineField } from '../fields/LineField';
import { WebAddressField } from '../fields/WebAddressField';
import { LinkFields } from './LinkFields';
import { PersonalFormScreen } from './PersonalFormScreen';

const DEFAULT_AGE_YEARS = 25;

export function PersonalDetailsScreen(): ReactNode {
  const { personal } = useCurrentResume();
  const form = useSchemaForm(personalFormSchema, getPersonalFormValues(personal));
  const today = new Date();

  return (
    <PersonalFormScreen
      sectionId="personal"
      form={form}
      getExcerptFields={({ links }) => ({ links: links.map(({ url }) => url) })}
    >
      <FormCard title="Name and contact" hint="* Required">
        <LineField
          form={form}
          name="fullName"
          nextName="email"
          label="Full name"
          placeholder="e.g. Alex Morgan"
          isRequired
          characterLimit={MAX_LENGTH.fullName}
          autoFocus={personal.fullName === ''}
          autoComplete="name"
          autoCorrect={false}
        />
        <LineField
          form={form}
          name="email"
          nextName="phone"
          label="Email"
          placeholder="e.g. alex@example.com"
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          normalizeText={normalizeEmail}
        />
        <LineField
          form={form}
          name="phone"
          nextName="website"
          label="Phone"
          placeholder="e.g. +1 303 555 0142"
          keyboardType="phone-pad"
          autoComplete="tel"
          normalizeText={normalizePhone}
        />
        <WebAddressField
          form={form}
          name="website"
          label="Website"
          placeholder="e.g. example.com/alex"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(form.getValues('links').length > 0 ? 'links.0.url' : 'address')}
        />
        <LinkFields form={form} />
      </FormCard>
      <FormCard title="Location">
        <LineField
          form={form}
          name="address"
          nextName="city"
          label="Address"
          placeholder="e.g. 12 Harbor Street"
          autoComplete="street-address"
        />
        <LineField
          form={form}
          name="city"
          nextName="nationality"
          label="City"
          placeholder="e.g. Denver, CO"
          autoComplete="postal-address-locality"
          textContentType="addressCity"
        />
      </FormCard>
      <FormCard title="More about you" hint="Optional">
        <DateField
          form={form}
          name="dateOfBirth"
          label="Date of birth"
          defaultDate={subYears(today, DEFAULT_AGE_YEARS)}
          maximumDate={today}
        />
        <LineField
          form={form}
          name="nationality"
          label="Nationality"
          placeholder="e.g. Canadian"
          returnKeyType="done"
        />
      </FormCard>
    </PersonalFormScreen>
  );
}
