import { QueryStatus } from "@reduxjs/toolkit/query";

import { navigationRef } from "@/app/navigationRef";
import type { AppStore } from "@/app/store";
import { api } from "@/slices/api";

/** These screens hold state that no field shows: uploads, unsaved choices, a watched file. */
const STATEFUL_SCREEN_NAME = /^(Admin.+|PressBox)$/;

/** Whether reloading the page would lose something. Covered screens count, as they stay mounted. */
export function hasWorkInProgress(store: AppStore): boolean {
  const fields = document.querySelectorAll<HTMLInputElement | HTMLTextAreaElement>(
    "input:not([type=checkbox], [type=radio]), textarea",
  );
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  const mutations = Object.values(store.getState()[api.reducerPath].mutations);
  return (
    [...fields].some((field) => field.value !== "") ||
    document.querySelector("[aria-modal=true]") !== null ||
    routes.some(({ name }) => STATEFUL_SCREEN_NAME.test(name)) ||
    mutations.some((mutation) => mutation?.status === QueryStatus.pending)
  );
}
