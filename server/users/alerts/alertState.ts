import dayjs from "dayjs";
import { uniq, uniqBy } from "es-toolkit";
import { sql } from "kysely";

import type { AlertKind } from "@chalkline/core/accounts/alertKinds";
import { addDays, getLocalDate } from "@chalkline/core/format/dates";
import type { AlertMessage, AlertState, FollowedGame } from "@chalkline/core/schemas/alerts";

import type { DataContext } from "../../platform/context";
import { groupRows } from "../../platform/database/groupRows";
import { listFollows, listTeamIds } from "../follows/queries";

const MAX_MESSAGE_COUNT = 30;
/** Keeps a game that skips from scheduled to final listed until open apps have seen it. */
const FINAL_LISTING_MINUTES = 15;

/** One signed-in device, and the teams that its user follows. */
interface AlertSession {
  tokenHash: string;
  userId: string;
  teamIds: string[];
}

/** The stored data of several sessions, from which `buildAlertState` selects one session's. */
interface AlertRows {
  enabledKindsByUser: Map<string, AlertKind[]>;
  messagesByTokenHash: Map<string, AlertMessage[]>;
  games: { homeId: string; awayId: string; game: FollowedGame }[];
}

async function findEnabledKinds(
  { database }: DataContext,
  sessions: AlertSession[],
): Promise<AlertRows["enabledKindsByUser"]> {
  const rows = await database
    .selectFrom("alertSubscriptions")
    .select(["userId", "kind"])
    .where("userId", "=", sql<string>`any(${sessions.map((session) => session.userId)})`)
    .orderBy("kind")
    .execute();
  return groupRows(rows, ({ userId, kind }) => [userId, kind]);
}

async function findDeviceMessages(
  { database, clock }: DataContext,
  sessions: AlertSession[],
): Promise<AlertRows["messagesByTokenHash"]> {
  if (sessions.length === 0) return new Map();
  const distinctSessions = uniqBy(sessions, (session) => session.tokenHash);
  const tokenHashes = distinctSessions.map((session) => session.tokenHash);
  const userIds = distinctSessions.map((session) => session.userId);
  const devices = sql<{
    tokenHash: string;
    userId: string;
  }>`unnest(${tokenHashes}::text[], ${userIds}::text[])`;
  // "is true" keeps the planner off the expiry index, whose statistics lag behind each fan-out.
  const isUnexpired = sql<boolean>`(expires_at > ${clock.now().toISOString()}) is true`;
  const rows = await database
    .selectFrom(devices.as<"devices">(sql`devices (token_hash, user_id)`))
    .crossJoinLateral((builder) =>
      builder
        .selectFrom("alertMessages")
        .select(["id", "kind", "title", "body", "gameId", "playerId", "createdAt"])
        .whereRef("alertMessages.userId", "=", "devices.userId")
        .where(
          "createdAt",
          ">=",
          builder
            .selectFrom("pushDevices")
            .select("pushDevices.createdAt")
            .whereRef("sessionTokenHash", "=", "devices.tokenHash"),
        )
        .where(isUnexpired)
        .orderBy("id", "desc")
        .limit(MAX_MESSAGE_COUNT)
        .as("messages"),
    )
    .select("tokenHash")
    .selectAll("messages")
    .orderBy("messages.id")
    .execute();
  return groupRows(rows, ({ tokenHash, ...message }) => [tokenHash, message]);
}

async function findFollowedGames(
  { database, clock }: DataContext,
  sessions: AlertSession[],
): Promise<AlertRows["games"]> {
  const finalizedAfter = dayjs(clock.now()).subtract(FINAL_LISTING_MINUTES, "minute").toISOString();
  // An import finalizes a whole season at once.
  const earliestDate = addDays(getLocalDate(clock.now()), -2);
  const anyTeamId = sql<string>`any(${uniq(sessions.flatMap((session) => session.teamIds))})`;
  const rows = await database
    .selectFrom("games")
    .select(["homeId", "awayId", "id", "sport", "date", "status", "homeRuns", "awayRuns"])
    .where((builder) =>
      builder("status", "=", "live").or(
        builder("finalizedAt", ">", finalizedAfter).and("date", ">=", earliestDate),
      ),
    )
    .where((builder) => builder("homeId", "=", anyTeamId).or("awayId", "=", anyTeamId))
    .orderBy("id")
    .execute();
  return rows.map(({ homeId, awayId, ...game }) => ({ homeId, awayId, game }));
}

/** Reads the alerts of all `sessions` in at most three queries. */
export async function findAlertRows(
  context: DataContext,
  sessions: AlertSession[],
): Promise<AlertRows> {
  const enabledKindsByUser = await findEnabledKinds(context, sessions);
  const subscribedSessions = sessions.filter(({ userId }) => enabledKindsByUser.has(userId));
  return {
    enabledKindsByUser,
    messagesByTokenHash: await findDeviceMessages(context, subscribedSessions),
    games: await findFollowedGames(context, sessions),
  };
}

export function buildAlertState(rows: AlertRows, session: AlertSession): AlertState {
  const teamIds = new Set(session.teamIds);
  return {
    enabledKinds: rows.enabledKindsByUser.get(session.userId) ?? [],
    messages: rows.messagesByTokenHash.get(session.tokenHash) ?? [],
    followedGames: rows.games
      .filter(({ homeId, awayId }) => teamIds.has(homeId) || teamIds.has(awayId))
      .map(({ game }) => game),
  };
}

/** Returns what the session `tokenHash` of user `userId` needs to show its alerts. */
export async function findAlertState(
  context: DataContext,
  userId: string,
  tokenHash: string,
): Promise<AlertState> {
  const teamIds = listTeamIds(await listFollows(context.database, userId));
  const session = { tokenHash, userId, teamIds };
  return buildAlertState(await findAlertRows(context, [session]), session);
}
