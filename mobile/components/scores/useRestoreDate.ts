import type { TabScreenProps } from "@/app/routes";

/** A phone has no reload, so its navigation state keeps the date. */
export function useRestoreDate(_screenProps: TabScreenProps<"Scores">): void {}
