/** The ID generator and current time that pure code needs to create a record. */
export interface CreationContext {
  createId: () => string;
  now: Date;
}
