import { useState } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { deviceStateChanged } from "@/slices/device";

/** The `refreshing` and `onRefresh` props of a list. The spinner shows for a pull, not for a poll. */
export function usePullToRefresh(refetch: (() => unknown) | undefined) {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    const refreshRequestTime = Date.now();
    setRefreshing(true);
    void Promise.resolve(refetch?.()).finally(() => setRefreshing(false));
    // `usePolling` then reloads the screen's other queries.
    dispatch(deviceStateChanged({ refreshRequestTime }));
  }
  return { refreshing, onRefresh };
}
