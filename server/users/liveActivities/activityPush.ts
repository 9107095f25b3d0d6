import dayjs from "dayjs";

import {
  getDismissalDate,
  getStaleDate,
  LIVE_ACTIVITY_NAME,
  type ActivityProps,
} from "@chalkline/core/games/liveActivity";
import type { Game } from "@chalkline/core/schemas/games";
import { buildScorebug } from "@chalkline/core/games/scorebug";

import type { GameRow } from "../../ingest/games/tables";
import type { ActivityPush } from "./pushSender";
import type { LiveActivityRow } from "./tables";

export type PinnedGame = GameRow & Game & { isVoided?: boolean };

export function countRuns(game: GameRow): number {
  return (game.homeRuns ?? 0) + (game.awayRuns ?? 0);
}

function getDismissalTimestamp(game: PinnedGame, now: Date): number {
  // A date in the past removes the activity at once.
  if (game.isVoided) return dayjs(now).subtract(1, "hour").unix();
  return dayjs(getDismissalDate(game.finalizedAt ?? now.toISOString())).unix();
}

export function buildActivityPush(
  activity: LiveActivityRow,
  game: PinnedGame,
  now: Date,
): ActivityPush {
  const props: ActivityProps = { ...activity.appearance, scorebug: buildScorebug(game) };
  const isUrgent = game.status === "final" || countRuns(game) > activity.sentRunCount;
  return {
    token: activity.token,
    priority: isUrgent ? "high" : "low",
    payload: {
      aps: {
        timestamp: dayjs(now).unix(),
        "content-state": { name: LIVE_ACTIVITY_NAME, props: JSON.stringify(props) },
        ...(game.status === "live"
          ? { event: "update", "stale-date": dayjs(getStaleDate(game)).unix() }
          : { event: "end", "dismissal-date": getDismissalTimestamp(game, now) }),
      },
    },
  };
}
