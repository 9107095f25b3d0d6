import { createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";

import { accountCleared, signedIn } from "@/slices/session";

interface FeedbackDraft {
  text: string;
  /** Changes with `text`, so that the server stores one text once. */
  idempotencyKey?: string;
}

type FeedbackField = "guestFeedback" | "accountFeedback";

export type SignInStep = "email" | "code" | "backupCode";

interface FormsState {
  guestFeedback: FeedbackDraft;
  /** Hidden while the session is expired, and kept for the same user's next sign-in. */
  accountFeedback: FeedbackDraft;
  signIn: { email: string; step: SignInStep; stepOpenedAt: number };
  /** The school address typed for a claim, until a code is sent to it. */
  schoolEmail: string | null;
}

const initialState: FormsState = {
  guestFeedback: { text: "" },
  accountFeedback: { text: "" },
  signIn: { email: "", step: "email", stepOpenedAt: 0 },
  schoolEmail: null,
};

/** What the user has typed in the account's forms. It outlasts Back and a restart. */
export const formsSlice = createSlice({
  name: "forms",
  initialState,
  reducers: {
    feedbackChanged: {
      prepare: (field: FeedbackField, text: string) => ({
        payload: { field, draft: { text, idempotencyKey: nanoid() } },
      }),
      reducer(state, { payload }: PayloadAction<{ field: FeedbackField; draft: FeedbackDraft }>) {
        state[payload.field] = payload.draft;
      },
    },
    signInEmailChanged(state, action: PayloadAction<string>) {
      state.signIn = { ...initialState.signIn, email: action.payload };
    },
    signInStepOpened: {
      prepare: (step: SignInStep, email: string) => ({
        payload: { email, step, stepOpenedAt: Date.now() },
      }),
      reducer(state, action: PayloadAction<FormsState["signIn"]>) {
        state.signIn = action.payload;
      },
    },
    schoolEmailChanged(state, action: PayloadAction<string | null>) {
      state.schoolEmail = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => {
        const { accountFeedback, guestFeedback } = state;
        if (guestFeedback.text) {
          const text = [accountFeedback.text, guestFeedback.text].filter(Boolean).join("\n\n");
          state.accountFeedback = { ...guestFeedback, text };
          state.guestFeedback = initialState.guestFeedback;
        }
        state.signIn = initialState.signIn;
      })
      .addCase(accountCleared, () => initialState),
});

export const { feedbackChanged, signInEmailChanged, signInStepOpened, schoolEmailChanged } =
  formsSlice.actions;
