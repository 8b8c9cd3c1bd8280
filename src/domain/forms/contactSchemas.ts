import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { isValidEmail, normalizeEmail } from '../text/email';
import { isValidPhone, normalizePhone } from '../text/phone';
import { isValidWebAddress, normalizeWebAddress } from '../text/webAddress';
import { createTextSchema } from './textSchemas';

export const optionalEmailSchema = createTextSchema(normalizeEmail, MAX_LENGTH.singleLine).refine(
  (email) => email === '' || isValidEmail(email),
  'Enter an address like name@example.com',
);

export const optionalPhoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine((phone) => phone === '' || isValidPhone(phone), 'Use 6 to 20 characters in all: digits, spaces or + - ( )');

export const optionalWebAddressSchema = createTextSchema(normalizeWebAddress, MAX_LENGTH.singleLine).refine(
  (address) => address === '' || isValidWebAddress(address),
  'Enter a web address like https://example.com',
);
