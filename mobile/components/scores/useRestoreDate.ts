import type { TabScreenProps } from "@/app/routes";

/** A phone has no reload, so its navigation state keeps the date. */
export const useRestoreDate: (screenProps: TabScreenProps<"Scores">) => void = () => undefined;
