import { useState } from "react";
import type { ZodType } from "zod";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import {
  type Draft,
  draftChanged,
  draftDiscarded,
  type DraftKey,
  resolveDraft,
  selectDraft,
} from "@/slices/drafts";

/** An editor's values: `saved` until the admin changes it, and then the draft on this device. */
export function useDraft(key: DraftKey, saved: Draft) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, key));
  const [errors, setErrors] = useState<Partial<Record<string, string>>>({});
  const values = resolveDraft(draft, saved);

  function discardChanges() {
    setErrors({});
    dispatch(draftDiscarded(key));
  }

  function updateValues(changes: Partial<Draft>) {
    setErrors({});
    dispatch(draftChanged({ key, saved, changes }));
  }

  /** Returns the parsed values, or `undefined` after showing each field's error. */
  function validateValues<Output>(schema: ZodType<Output>, extraValues?: Partial<Output>) {
    const result = schema.safeParse({ ...values, ...extraValues });
    const issues = result.error?.issues ?? [];
    setErrors(Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message])));
    return result.data;
  }

  return {
    saved,
    values,
    errors,
    hasChanges: values !== saved,
    hasConflict: saved.version > values.version,
    updateValues,
    validateValues,
    discardChanges,
  };
}

export type DraftState = ReturnType<typeof useDraft>;
