/** Version of the stored format. Every stored document carries it as `schemaVersion`. */
export const SCHEMA_VERSION = 1;
