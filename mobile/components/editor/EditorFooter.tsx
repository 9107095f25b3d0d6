import type { ReactNode } from "react";

import { ActionRow } from "@/components/admin/ActionRow";
import { Notice } from "@/components/ui/Notice";
import type { DraftState } from "@/hooks/useDraft";
import { getErrorMessage, isApiError } from "@/utils/apiError";

interface EditorFooterProps {
  draft: DraftState;
  saveError: unknown;
  /** The buttons that save. */
  children: ReactNode;
}

function describeProblem(draft: DraftState, saveError: unknown): string | undefined {
  if (draft.hasConflict) return "Not saved. Choose a version at the top first.";
  if (!saveError)
    return Object.keys(draft.errors).length > 0 ? "Not saved. Check the fields above." : undefined;
  const isResolvedConflict = isApiError(saveError) && saveError.code === "edit_conflict";
  return isResolvedConflict
    ? "Not saved, because a newer version came in first. Check the text and save again."
    : getErrorMessage(saveError);
}

export function EditorFooter({ draft, saveError, children }: EditorFooterProps) {
  const problem = describeProblem(draft, saveError);
  return (
    <>
      {problem !== undefined && <Notice tone="error" message={problem} />}
      <ActionRow>{children}</ActionRow>
    </>
  );
}
