import { groupBy } from "es-toolkit";

import type { Game } from "@chalkline/core/schemas/games";

import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { isRecentTimestamp, type GameEvent } from "./gameEvents";
import {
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

async function findMatchup(database: Database, game: Game): Promise<Matchup | undefined> {
  const teamNames = await database
    .selectFrom("games")
    .innerJoin("teams as home", "home.id", "games.homeId")
    .innerJoin("teams as away", "away.id", "games.awayId")
    .select(["home.short as home", "away.short as away"])
    .where("games.id", "=", game.id)
    .executeTakeFirst();
  return teamNames && { game, teamNames };
}

/** Returns the text of the first play that reached the score of `game`. */
async function findScoringPlayText(database: Database, game: Game): Promise<string | undefined> {
  const row = await database
    .selectFrom("gamePlays")
    .select("plays")
    .where("gameId", "=", game.id)
    .executeTakeFirst();
  return row?.plays.find(
    (play) => play.homeRuns === game.homeRuns && play.awayRuns === game.awayRuns,
  )?.text;
}

/** Returns false if the event had been recorded before. */
async function recordEvent(database: Database, gameId: string, eventKey: string): Promise<boolean> {
  const inserted = await database
    .insertInto("announcedEvents")
    .values({ gameId, eventKey })
    .onConflict((conflict) => conflict.doNothing())
    .returning("eventKey")
    .executeTakeFirst();
  return inserted !== undefined;
}

async function announceToTeamFollowers(
  transaction: WriteTransaction,
  game: Game,
  eventKey: string,
  content: MessageContent,
): Promise<void> {
  if (!(await recordEvent(transaction.database, game.id, eventKey))) return;
  const followerIds = selectFollowerIds(transaction.database, "team", [game.homeId, game.awayId]);
  await buildMessageInsert(transaction, followerIds, content).execute();
}

async function announcePlayerLines(transaction: WriteTransaction, matchup: Matchup): Promise<void> {
  const { database } = transaction;
  const followedLines = await database
    .selectFrom("boxLines")
    .innerJoin("players", "players.id", "boxLines.playerId")
    .select(["playerId", "players.name", "type", "stats"])
    .where("gameId", "=", matchup.game.id)
    .where("type", "!=", "field")
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom("follows")
          .where("targetType", "=", "player")
          .whereRef("targetId", "=", "playerId"),
      ),
    )
    .orderBy("type")
    .execute();

  for (const [playerId, lines] of Object.entries(groupBy(followedLines, (line) => line.playerId))) {
    const content = buildPlayerLineMessage(matchup, lines);
    if (!content || !(await recordEvent(database, matchup.game.id, `line:${playerId}`))) continue;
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
    case "scored": {
      const playText = await findScoringPlayText(transaction.database, game);
      const content = buildScoringMessage(matchup, event.scoringSides, playText);
      const eventKey = `score:${game.awayRuns}-${game.homeRuns}`;
      return announceToTeamFollowers(transaction, game, eventKey, content);
    }
    case "finished":
      return announceToTeamFollowers(transaction, game, "final", buildFinalMessage(matchup));
    case "boxCompleted":
      return announcePlayerLines(transaction, matchup);
  }
}
