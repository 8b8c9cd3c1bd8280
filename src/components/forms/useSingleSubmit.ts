import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { playHaptic } from '../../services/playHaptic';
import type { SchemaForm } from './useSchemaForm';

/** Calls `onSubmit` for the first valid submission of `form` only, so that a double tap submits once. */
export function useSingleSubmit<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  onSubmit: (output: Output) => void,
): { isSubmitted: boolean; handleSubmit: () => void } {
  const [submission, setSubmission] = useState<{ output: Output }>();
  const notifySubmit = useEffectEvent(onSubmit);

  // `onSubmit` may navigate, so it waits for the render that releases the discard guard.
  useEffect(() => {
    if (submission) notifySubmit(submission.output);
  }, [submission]);

  const handleSubmit = form.handleSubmit(
    (output) => setSubmission((firstSubmission) => firstSubmission ?? { output }),
    () => playHaptic('error'),
  );
  return { isSubmitted: submission !== undefined, handleSubmit };
}
