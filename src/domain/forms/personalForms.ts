import { compact } from 'es-toolkit';
import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import type { Personal } from '../resume/resumeSchema';
import { optionalEmailSchema, optionalPhoneSchema, optionalWebAddressSchema } from './contactSchemas';
import { convertEmptyToNull, createLineSchema, createMultilineSchema, nullableLineSchema } from './textSchemas';

export const personalFormSchema = z.object({
  fullName: createLineSchema(MAX_LENGTH.fullName).min(1, 'Enter your full name'),
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
  website: optionalWebAddressSchema.transform(convertEmptyToNull),
  links: z
    .array(z.object({ url: optionalWebAddressSchema }))
    .transform((links) => compact(links.map(({ url }) => url))),
  address: createLineSchema(),
  city: createLineSchema(),
  dateOfBirth: z.string().nullable(),
  nationality: nullableLineSchema,
});

export function getPersonalFormValues(personal: Personal): z.input<typeof personalFormSchema> {
  return {
    fullName: personal.fullName,
    email: personal.email,
    phone: personal.phone,
    website: personal.website ?? '',
    links: personal.links.map((url) => ({ url })),
    address: personal.address,
    city: personal.city,
    dateOfBirth: personal.dateOfBirth,
    nationality: personal.nationality ?? '',
  };
}

export const headlineFormSchema = z.object({ headline: createLineSchema(MAX_LENGTH.headline) });

export const objectiveFormSchema = z.object({ objective: createMultilineSchema(MAX_LENGTH.objective) });

export const declarationFormSchema = z.object({
  declaration: createMultilineSchema(MAX_LENGTH.description),
  declarationPlace: nullableLineSchema,
  declarationDate: z.string().nullable(),
});
