import { createPersistedStore } from '@/services/settings/createPersistedStore';

// Every keystroke rewrites the whole store, so old drafts are dropped.
const DRAFT_RETENTION_MS = 120 * 24 * 60 * 60 * 1000;

interface DraftState {
  /** Keyed by `getDraftKey`. */
  drafts: Record<string, { text: string; baseText?: string; savedAt: number }>;
}

export const useDraftStore = createPersistedStore<DraftState>(
  { name: 'clergyDrafts', version: 1 },
  () => ({ drafts: {} }),
);

export function getDraftKey(clergyId: number, name: string): string {
  return `${clergyId}/${name}`;
}

/** Returns the other drafts that are within the retention period. */
function omitDraft({ drafts }: DraftState, omittedKey: string): DraftState['drafts'] {
  return Object.fromEntries(
    Object.entries(drafts).filter(
      ([key, { savedAt }]) => key !== omittedKey && Date.now() - savedAt < DRAFT_RETENTION_MS,
    ),
  );
}

/** Updates the store at once, and rejects when the write to the device fails. */
export async function saveDraft(key: string, text: string, publishedText?: string): Promise<void> {
  const draft = useDraftStore.getState().drafts[key];
  const baseText = draft ? draft.baseText : publishedText;
  await useDraftStore.setState((state) => ({
    drafts: { ...omitDraft(state, key), [key]: { text, baseText, savedAt: Date.now() } },
  }));
}

export function deleteDraft(key: string): void {
  useDraftStore.setState((state) => ({ drafts: omitDraft(state, key) }));
}
