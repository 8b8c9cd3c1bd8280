import { MAX_LENGTH } from '../../domain/limits';

const NAME_FIELD_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  characterLimit: MAX_LENGTH.singleLine,
} as const;

export const ADDRESSEE_FIELD_PROPS = {
  ...NAME_FIELD_PROPS,
  name: 'addressee',
  label: 'Addressee',
  placeholder: 'e.g. Ms. Lee',
} as const;

export const COMPANY_FIELD_PROPS = {
  ...NAME_FIELD_PROPS,
  name: 'company',
  label: 'Company',
  placeholder: 'e.g. Acme',
} as const;
