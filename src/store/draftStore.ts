import { omit } from 'es-toolkit';
import { create } from 'zustand';

/** Identifies one form. `ownerId` is the resume or cover letter whose deletion also removes the draft. */
export interface DraftId {
  ownerId: string;
  formName: string;
}

type DraftValues = Record<string, unknown>;

interface DraftState {
  /** Unsaved form values by `{ownerId}:{formName}`. */
  draftByKey: Record<string, DraftValues>;
}

export const useDraftStore = create<DraftState>(() => ({ draftByKey: {} }));

function buildDraftKey({ ownerId, formName }: DraftId): string {
  return `${ownerId}:${formName}`;
}

export function getDraft(draftId: DraftId): DraftValues | undefined {
  return useDraftStore.getState().draftByKey[buildDraftKey(draftId)];
}

export function saveDraft(draftId: DraftId, values: DraftValues): void {
  useDraftStore.setState(({ draftByKey }) => ({ draftByKey: { ...draftByKey, [buildDraftKey(draftId)]: values } }));
}

export function removeDraft(draftId: DraftId): void {
  useDraftStore.setState(({ draftByKey }) => ({ draftByKey: omit(draftByKey, [buildDraftKey(draftId)]) }));
}

/** Removes each draft of `ownerId` whose form name starts with `formNamePrefix`. */
export function removeDraftsOfOwner(ownerId: string, formNamePrefix = ''): void {
  const keyPrefix = buildDraftKey({ ownerId, formName: formNamePrefix });
  const { draftByKey } = useDraftStore.getState();
  const ownedKeys = Object.keys(draftByKey).filter((key) => key.startsWith(keyPrefix));
  useDraftStore.setState({ draftByKey: omit(draftByKey, ownedKeys) });
}
