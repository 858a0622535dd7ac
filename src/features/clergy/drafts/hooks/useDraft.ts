import { useState } from 'react';

import { useSessionStore } from '@/services/session/sessionStore';

import { deleteDraft, getDraftKey, saveDraft, useDraftStore } from '../draftStore';

/**
 * The signed-in priest's unpublished text, which outlives a restart and his session.
 * `name` is a Sunday's date for announcements. `text` is undefined while he has no draft.
 */
export function useDraft(name: string) {
  const key = useSessionStore(({ session }) => session && getDraftKey(session.clergyId, name));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  return {
    text: useDraftStore(({ drafts }) => (key ? drafts[key]?.text : undefined)),
    hasSaveFailed,
    saveText(text: string) {
      if (!key) return;
      saveDraft(key, text).then(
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
