import { useState } from 'react';

import { useSessionStore } from '@/services/session/sessionStore';

import { deleteDraft, getDraftKey, saveDraft, useDraftStore } from '../draftStore';

/**
 * The signed-in priest's unpublished text, which outlives a restart and his session.
 * `name` is a Sunday's date for announcements. `text` is undefined while he has no draft.
 * `baseText` is the `publishedText` of the moment at which the draft was started.
 */
export function useDraft(name: string, publishedText?: string) {
  const key = useSessionStore(({ session }) => session && getDraftKey(session.clergyId, name));
  const draft = useDraftStore(({ drafts }) => (key ? drafts[key] : undefined));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  return {
    text: draft?.text,
    // The first release stored no `baseText`, so any published text may be newer than its draft.
    baseText: draft && (draft.baseText ?? ''),
    hasSaveFailed,
    saveText(text: string) {
      if (!key) return;
      saveDraft(key, text, publishedText).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    },
    discardText() {
      if (key) deleteDraft(key);
    },
  };
}

export type Draft = ReturnType<typeof useDraft>;
