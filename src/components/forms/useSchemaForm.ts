import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form that edits `Values` and submits the schema's `Output`. */
export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** The form of `Schema`, for the props of a component that renders some of its fields. */
export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = SchemaForm<z.input<Schema>, z.output<Schema>>;

/** Creates a form that `schema` validates on blur and on submit. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Output> {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
}
