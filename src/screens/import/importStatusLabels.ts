import type { PlannedDocument } from '../../services/imports/planImport';

export const IMPORT_STATUS_LABELS: Record<PlannedDocument['status'], string> = {
  new: 'Will be added',
  otherVersion: 'Will be added beside the version on this phone',
  duplicate: 'Already on this phone',
};
