import { formatUpdateTime } from "@chalkline/core/format/dates";
import { useEffect, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useClock } from "@/hooks/useClock";
import { useAppSelector } from "@/hooks/useStore";
import { createThemedStyles } from "@/hooks/useTheme";
import type { QueryState } from "@/slices/api";
import { selectIsOnline } from "@/slices/device";
import { selectIsStaleResponse } from "@/slices/staleResponses";
import { isRefreshFailure } from "@/utils/apiError";

const SLOW_REQUEST_MS = 4000;

function useIsSlow({ isFetching, startedTimeStamp }: QueryState): boolean {
  const [slowRequestStart, setSlowRequestStart] = useState<number | null>(null);
  useEffect(() => {
    if (!isFetching || startedTimeStamp === undefined) return;
    const timer = setTimeout(() => setSlowRequestStart(startedTimeStamp), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, [isFetching, startedTimeStamp]);
  return isFetching && slowRequestStart === startedTimeStamp;
}

/** Gives the age of `query`'s cached data while offline, or when a refresh fails, is slow or is stale. */
export function OfflineBanner({
  query,
  style,
}: {
  query: QueryState;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const isSlow = useIsSlow(query);
  const { fulfilledTimeStamp } = query;
  const isStale = useAppSelector((state) => selectIsStaleResponse(state, fulfilledTimeStamp));
  const updateTime = useClock((now) =>
    fulfilledTimeStamp === undefined ? null : formatUpdateTime(fulfilledTimeStamp, now),
  );
  const isOffline = !isOnline || isSlow || isStale || isRefreshFailure(query.error);
  if (!isOffline || updateTime === null) return null;

  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline" size={15} color="warning" />
      <Text
        variant="smallLabel"
        color="warning"
        style={styles.label}
      >{`Offline – updated ${updateTime}`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.gap,
    paddingVertical: 6,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: accents.amber.tint,
  },
  label: { flexShrink: 1 },
}));
