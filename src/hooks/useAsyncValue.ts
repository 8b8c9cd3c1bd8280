import { useEffect, useState } from 'react';

interface AsyncValue<Value> {
  /** The latest result. It stays available while a newer one loads. */
  value: Value | undefined;
  error: unknown;
  isLoading: boolean;
}

interface Settlement<Value> {
  loadValue: () => Promise<Value>;
  value?: Value;
  error?: unknown;
}

/** Calls the memoized `loadValue` whenever it changes, and ignores the results of earlier calls. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [settlement, setSettlement] = useState<Settlement<Value>>();

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setSettlement({ loadValue, value }),
      (error: unknown) => isCurrent && setSettlement({ loadValue, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  const isLoading = settlement?.loadValue !== loadValue;
  return { value: settlement?.value, error: isLoading ? undefined : settlement?.error, isLoading };
}
