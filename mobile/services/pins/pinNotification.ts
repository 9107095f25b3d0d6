import { formatUpdateTime } from "@chalkline/core/format/dates";
import { formatGameStatus, formatScoreLine } from "@chalkline/core/games/gameStatus";
import { formatSituation } from "@chalkline/core/games/scorebug";
import {
  AndroidImportance,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from "@notifee/react-native";

import { buildNotifeeContent } from "@/services/notifications/notifeeContent";
import { getPinIconUri } from "@/services/pins/pinIcons";
import { isPinStale } from "@/services/pins/staleness";
import type { Pin } from "@/slices/pins";

/** Lock screens hide channels of low importance, so this one is silenced instead. */
export const PIN_CHANNEL = {
  id: "pins",
  name: "Pinned games",
  importance: AndroidImportance.DEFAULT,
  vibration: false,
  badge: false,
};

export function buildPinNotification(
  id: string,
  pin: Pin,
  options: NotificationAndroid,
): Notification {
  const { game, teams } = pin;
  const now = Date.now();
  const situation = isPinStale(pin, now)
    ? `${formatGameStatus(game)} · Last updated ${formatUpdateTime(game.updatedAt, now)}`
    : formatSituation(game);
  const content = buildNotifeeContent(
    formatScoreLine(game, teams.away.short, teams.home.short),
    situation,
  );
  const largeIcon = getPinIconUri(pin);
  return {
    ...content,
    id,
    data: { type: "pin", gameId: game.id },
    android: {
      ...content.android,
      ...(largeIcon && { largeIcon }),
      channelId: PIN_CHANNEL.id,
      visibility: AndroidVisibility.PUBLIC,
      onlyAlertOnce: true,
      // Android shows the age of the score even after the app's process has ended.
      timestamp: Date.parse(game.updatedAt),
      showTimestamp: true,
      ...options,
    },
  };
}
