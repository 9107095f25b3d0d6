import { isCalendarDate } from "@chalkline/core/format/dates";
import { useCallback } from "react";

import type { TabScreenProps } from "@/app/routes";
import { useRestoreDate } from "@/components/scores/useRestoreDate";
import { useToday } from "@/hooks/useClock";

/** The date in the route's params, and its setter. */
export function useScoreboardDate(screenProps: TabScreenProps<"Scores">) {
  const { navigation, route } = screenProps;
  const today = useToday();
  const requestedDate = route.params?.date;
  const date = requestedDate && isCalendarDate(requestedDate) ? requestedDate : today;
  useRestoreDate(screenProps);

  // Today is stored as no date, so that the screen moves on at midnight.
  const selectDate = useCallback(
    (nextDate: string) => navigation.setParams({ date: nextDate === today ? undefined : nextDate }),
    [navigation, today],
  );
  return { date, today, selectDate };
}
