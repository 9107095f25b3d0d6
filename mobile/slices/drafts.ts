import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { accountCleared } from "@/slices/session";

/** An editor's unsaved text. */
export interface Draft {
  title: string;
  body: string;
  heroImageId?: string | null;
  /** The date of a poll. */
  date?: string;
  /** Set by the first attempt to create the record, and repeated by every retry. */
  idempotencyKey?: string;
  /** The version on the server that the text started from. */
  version: number;
}

export type DraftKey = `${"article" | "recap" | "poll"}:${string}`;

const CONTENT_FIELDS = ["title", "body", "heroImageId", "date"] as const;

/** `draft` if its content differs from `saved`, and otherwise `saved`. */
export function resolveDraft(draft: Draft | undefined, saved: Draft): Draft {
  return draft && CONTENT_FIELDS.some((field) => draft[field] !== saved[field]) ? draft : saved;
}

const initialState: Partial<Record<DraftKey, Draft>> = {};

/** Drafts outlast a restart and an expired session. Signing out removes them. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    /** Merges into the stored draft, so that a slow upload cannot undo text typed meanwhile. */
    draftChanged(
      state,
      action: PayloadAction<{ key: DraftKey; saved: Draft; changes: Partial<Draft> }>,
    ) {
      const { key, saved, changes } = action.payload;
      const { title, body, heroImageId, date, idempotencyKey, version } = resolveDraft(
        state[key],
        saved,
      );
      const draft = { title, body, heroImageId, date, idempotencyKey, version, ...changes };
      if (resolveDraft(draft, saved) === saved) delete state[key];
      else state[key] = draft;
    },
    draftDiscarded(state, { payload: key }: PayloadAction<DraftKey>) {
      delete state[key];
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
  selectors: {
    selectDraft: (state, key: DraftKey) => state[key],
    selectHasDraft: (state, key: DraftKey) => key in state,
  },
});

export const { draftChanged, draftDiscarded } = draftsSlice.actions;
export const { selectDraft, selectHasDraft } = draftsSlice.selectors;
