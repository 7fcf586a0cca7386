import { deleteDraft, queryDrafts, upsertDrafts } from "@/db/drafts";
import type { UnsentDraft } from "@/domain/draft";

import type { SliceContext } from "./types";

export interface DraftsSlice {
  /** A draft with blank text is deleted. */
  saveDraft(draft: UnsentDraft): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
  loadDrafts(goalId: string): Promise<UnsentDraft[]>;
}

export function createDraftsSlice({ get, database }: SliceContext): DraftsSlice {
  return {
    saveDraft(draft) {
      if (draft.text.trim() === "") return get().removeDraft(draft.id);
      return get().writeRecords((connection) => upsertDrafts(connection, [draft]));
    },
    removeDraft: (draftId) => get().writeRecords((connection) => deleteDraft(connection, draftId)),
    loadDrafts: (goalId) => database.read((connection) => queryDrafts(connection, goalId)),
  };
}
