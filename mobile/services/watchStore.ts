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

/** Calls `onInterval` every `intervalMs` for as long as `selectCondition` returns true. */
export function repeatWhile(
  store: AppStore,
  selectCondition: (state: RootState) => boolean,
  intervalMs: number,
  onInterval: () => unknown,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  function updateTimer(isActive: boolean): void {
    if (isActive) timer = setInterval(onInterval, intervalMs);
    else clearInterval(timer);
  }
  updateTimer(selectCondition(store.getState()));
  watchStore(store, selectCondition, updateTimer);
}
