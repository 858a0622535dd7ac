import { useSessionStore } from '@/services/session/sessionStore';

import { deleteDraft, getDraftKey, saveDraft, useDraftStore } from '../draftStore';

/** The signed-in priest's draft for `sunday`. `text` is undefined until he edits the template. */
export function useAnnouncementDraft(sunday: string) {
  const key = useSessionStore(({ session }) => session && getDraftKey(session.clergyId, sunday));

  return {
    text: useDraftStore(({ drafts }) => (key ? drafts[key]?.text : undefined)),
    async saveText(text: string) {
      if (key) await saveDraft(key, text);
    },
    discardText() {
      if (key) deleteDraft(key);
    },
  };
}
