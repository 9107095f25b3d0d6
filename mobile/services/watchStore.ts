import { shallowEqual } from "react-redux";

import type { AppStore, RootState } from "@/app/store";

/** Calls `onChange` whenever the result of `selectValue` changes. Returns the unsubscribe function. */
export function watchStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => unknown,
): () => void {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (!shallowEqual(value, previousValue)) onChange(value, previousValue);
  });
}
