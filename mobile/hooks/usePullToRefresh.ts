import { useState } from "react";

/** The `refreshing` and `onRefresh` props of a list. The spinner shows for a pull, not for a poll. */
export function usePullToRefresh(refetch: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void Promise.resolve(refetch?.()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
