import dayjs from "dayjs";

import type { AlertKind } from "@chalkline/core/alertKinds";
import { addDays, getLocalDate } from "@chalkline/core/dates";
import type { AlertMessage, AlertState, FollowedGame } from "@chalkline/core/schemas/alerts";

import type { DataContext } from "../context";

const MAX_MESSAGE_COUNT = 30;
/** Keeps a game that skips from scheduled to final listed until open apps have seen it. */
const FINAL_LISTING_MINUTES = 15;

async function findEnabledKinds({ database }: DataContext, userId: string): Promise<AlertKind[]> {
  const subscriptions = await database
    .selectFrom("alertSubscriptions")
    .select("kind")
    .where("userId", "=", userId)
    .orderBy("kind")
    .execute();
  return subscriptions.map(({ kind }) => kind);
}

async function findDeviceMessages(
  { database, clock }: DataContext,
  userId: string,
  sessionTokenHash: string,
): Promise<AlertMessage[]> {
  const registeredAt = database
    .selectFrom("pushDevices")
    .select("createdAt")
    .where("sessionTokenHash", "=", sessionTokenHash);
  const newestFirst = await database
    .selectFrom("alertMessages")
    .select(["id", "kind", "title", "body", "gameId", "playerId", "createdAt"])
    .where("userId", "=", userId)
    .where("createdAt", ">=", registeredAt)
    .where("expiresAt", ">", clock.now().toISOString())
    .orderBy("id", "desc")
    .limit(MAX_MESSAGE_COUNT)
    .execute();
  return newestFirst.reverse();
}

function findFollowedGames(
  { database, clock }: DataContext,
  userId: string,
): Promise<FollowedGame[]> {
  const finalizedAfter = dayjs(clock.now()).subtract(FINAL_LISTING_MINUTES, "minute").toISOString();
  // An import finalizes a whole season at once.
  const earliestDate = addDays(getLocalDate(clock.now()), -2);
  const teamIds = database
    .selectFrom("follows")
    .select("targetId")
    .where("userId", "=", userId)
    .where("targetType", "=", "team");
  return database
    .selectFrom("games")
    .select(["id", "sport", "date", "status", "homeRuns", "awayRuns"])
    .where((builder) =>
      builder("status", "=", "live").or(
        builder("finalizedAt", ">", finalizedAfter).and("date", ">=", earliestDate),
      ),
    )
    .where((builder) => builder("homeId", "in", teamIds).or("awayId", "in", teamIds))
    .orderBy("id")
    .execute();
}

/** Returns what the session `sessionTokenHash` of user `userId` needs to show its alerts. */
export async function findAlertState(
  context: DataContext,
  userId: string,
  sessionTokenHash: string,
): Promise<AlertState> {
  const enabledKinds = await findEnabledKinds(context, userId);
  return {
    enabledKinds,
    messages:
      enabledKinds.length > 0 ? await findDeviceMessages(context, userId, sessionTokenHash) : [],
    followedGames: await findFollowedGames(context, userId),
  };
}
