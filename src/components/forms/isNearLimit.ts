const NEAR_LIMIT_RATIO = 0.8;

/** Whether a text of `length` characters is close enough to `limit` to need a counter. */
export function isNearLimit(length: number, limit: number): boolean {
  return length >= limit * NEAR_LIMIT_RATIO;
}
