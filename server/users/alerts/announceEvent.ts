import { compact } from "es-toolkit";
import { sql } from "kysely";

import type { Game, Side } from "@chalkline/core/schemas/games";
import { describeStakes } from "@chalkline/core/tournaments/describeStakes";

import { loadSettledGames } from "../../derived/scorebook/loadSettledGames";
import { blockGameDeletion } from "../../ingest/games/gameDeletionLock";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { deleteEventsByPrefix, isEventRecorded, recordEvent } from "./announcedEvents";
import { isRecentTimestamp, type GameEvent } from "./gameEvents";
import {
  buildCorrectionMessage,
  buildFinalMessage,
  buildPlayerLineMessage,
  buildScoringMessage,
  buildStartMessage,
  type Matchup,
} from "./messageContent";
import { buildMessageInsert, type MessageContent } from "./messages";

function selectFollowerIds(database: Database, targetType: "team" | "player", targetIds: string[]) {
  return database
    .selectFrom("follows")
    .select("userId")
    .where("targetType", "=", targetType)
    .where("targetId", "in", targetIds);
}

/** The stakes come from the stored row, because the game writer's copy of a game has none. */
async function findMatchup(database: Database, game: Game): Promise<Matchup | undefined> {
  const stored = await database
    .selectFrom("games")
    .select(["homeId", "awayId", "stakes"])
    .where("id", "=", game.id)
    .executeTakeFirst();
  if (!stored) return undefined;

  const teams = await database
    .selectFrom("teams")
    .select(["id", "short"])
    .where("id", "in", compact([stored.homeId, stored.awayId, stored.stakes?.opponentId]))
    .execute();
  const getTeamName = (teamId: string) => teams.find(({ id }) => id === teamId)?.short ?? "";
  return {
    game,
    teamNames: { home: getTeamName(stored.homeId), away: getTeamName(stored.awayId) },
    stakes: describeStakes({ ...game, ...stored }, getTeamName),
  };
}

/** Returns the text of the first play that reached the score of `game`. */
async function findScoringPlayText(database: Database, game: Game): Promise<string | undefined> {
  const [settled] = await loadSettledGames(database, [game.id]);
  return settled?.events.find(
    (play) => play.homeRuns === game.homeRuns && play.awayRuns === game.awayRuns,
  )?.text;
}

/** The start of the keys of the runs in the current half-inning of `game`. */
function buildScoreKeyPrefix({ inning, half }: Game): string {
  return `score:${inning}:${half}:`;
}

async function announceToTeamFollowers(
  transaction: WriteTransaction,
  game: Game,
  eventKey: string,
  content: MessageContent,
): Promise<void> {
  if (!(await recordEvent(transaction, game.id, eventKey))) return;
  const followerIds = selectFollowerIds(transaction.database, "team", [game.homeId, game.awayId]);
  await buildMessageInsert(transaction, followerIds, content).execute();
}

async function announceRuns(
  transaction: WriteTransaction,
  matchup: Matchup,
  scoringSides: Side[],
): Promise<void> {
  if (scoringSides.length === 0) return;
  const { game } = matchup;
  const playText = await findScoringPlayText(transaction.database, game);
  const content = buildScoringMessage(matchup, scoringSides, playText);
  const eventKey = `${buildScoreKeyPrefix(game)}${game.awayRuns}-${game.homeRuns}`;
  await announceToTeamFollowers(transaction, game, eventKey, content);
}

/** Lets the half-inning's scores be announced again. A retried job changes nothing. */
async function resetAnnouncedRuns(transaction: WriteTransaction, game: Game): Promise<void> {
  if (!(await recordEvent(transaction, game.id, `overturn:${game.updatedAt}`))) return;
  await deleteEventsByPrefix(transaction, game.id, buildScoreKeyPrefix(game));
}

/** Corrects only a result that was announced. */
async function announceCorrection(transaction: WriteTransaction, matchup: Matchup): Promise<void> {
  const { game } = matchup;
  if (!(await isEventRecorded(transaction, game.id, "final"))) return;
  const content = buildCorrectionMessage(matchup);
  await announceToTeamFollowers(transaction, game, `correction:${game.updatedAt}`, content);
}

async function listFollowedPlayerIds(database: Database, playerIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom("follows")
    .select("targetId")
    .distinct()
    .where("targetType", "=", "player")
    .where("targetId", "=", sql<string>`any(${playerIds})`)
    .execute();
  return rows.map((row) => row.targetId);
}

async function announcePlayerLines(transaction: WriteTransaction, matchup: Matchup): Promise<void> {
  const { database } = transaction;
  const [settled] = await loadSettledGames(database, [matchup.game.id]);
  if (!settled || settled.isBoxPartial) return;

  const playerIds = settled.lines.flatMap((line) => line.playerId ?? []);
  for (const playerId of await listFollowedPlayerIds(database, playerIds)) {
    const lines = settled.lines.filter((line) => line.playerId === playerId);
    const content = buildPlayerLineMessage(matchup, lines);
    if (!content || !(await recordEvent(transaction, matchup.game.id, `line:${playerId}`)))
      continue;
    const followerIds = selectFollowerIds(database, "player", [playerId]);
    const recipients = await buildMessageInsert(transaction, followerIds, content)
      .returning("userId")
      .execute();
    for (const { userId } of recipients) transaction.publish(`user:${userId}`);
  }
}

/** Wakes both teams' followers, and writes their messages for `event` at most once. */
export async function announceEvent(
  transaction: WriteTransaction,
  event: GameEvent,
): Promise<void> {
  const { game } = event;
  transaction.publish(`followers:${game.homeId}`, `followers:${game.awayId}`);
  // After an outage, jobs run long after their events.
  if (!isRecentTimestamp(game.updatedAt, transaction.now)) return;
  await blockGameDeletion(transaction.database);
  const matchup = await findMatchup(transaction.database, game);
  if (!matchup) return;

  switch (event.type) {
    case "started":
      return announceToTeamFollowers(
        transaction,
        game,
        `start:${game.date}`,
        buildStartMessage(matchup),
      );
    case "scored":
      return announceRuns(transaction, matchup, event.scoringSides);
    case "runOverturned":
      return resetAnnouncedRuns(transaction, game);
    case "finished":
      await announceRuns(transaction, matchup, event.scoringSides);
      return announceToTeamFollowers(transaction, game, "final", buildFinalMessage(matchup));
    case "winnerChanged":
      return announceCorrection(transaction, matchup);
    case "boxCompleted":
      return announcePlayerLines(transaction, matchup);
  }
}
