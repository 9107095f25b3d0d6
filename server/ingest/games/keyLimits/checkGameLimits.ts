import { isEqual, uniq } from "es-toolkit";
import { sql } from "kysely";

import {
  buildKeyGame,
  findGameLimitError,
  KNOWN_SCHEDULE_GAME_COUNT,
  type KeyGame,
} from "@chalkline/core/games/updates/keyLimits";
import { isOnlyReporter } from "@chalkline/core/games/updates/reporters";

import type { Database } from "../../../platform/database/schema";
import type { AcceptedUpdate } from "../gameBatch";
import type { GameDraft } from "../loadGameDrafts";
import { getTeamKey, throwIfLimitExceeded, type LimitReasons, type TeamKey } from "./keyLimitError";

type Addition = KeyGame & TeamKey;

/** Finds the games that a team's key has created, or changed in a way that a limit counts. */
function findAdditions(updates: AcceptedUpdate[]): Map<GameDraft, Addition> {
  const additions = new Map<GameDraft, Addition>();
  for (const { game, update } of updates) {
    const key = getTeamKey(update.source);
    if (!key || !isOnlyReporter(game.state, key.keyId)) continue;
    const current = buildKeyGame(game.fields, key.teamId);
    const stored = game.stored && buildKeyGame(game.stored.fields, key.teamId);
    if (!isEqual(current, stored)) additions.set(game, { ...current, ...key });
  }
  return additions;
}

/** Lists the stored games that only one of the keys of `additions` has reported. */
async function listKeyGames(database: Database, additions: Addition[]) {
  const teamIds = uniq(additions.map(({ teamId }) => teamId));
  const rows = await database
    .selectFrom("games")
    .innerJoin("gameFeedStates", "gameId", "games.id")
    .select(["id", "season", "date", "homeId", "awayId", "status", "state"])
    .select(["reportedStage as stage", "reportedPostseason as postseason"])
    .where((where) => where("homeId", "in", teamIds).or("awayId", "in", teamIds))
    .where("season", "in", uniq(additions.map(({ season }) => season)))
    .where(sql<boolean>`state -> 'hasOnlyKeys' is not null`)
    .execute();
  return rows.flatMap((row) => {
    const key = additions.find(({ keyId }) => isOnlyReporter(row.state, keyId));
    return key ? { gameId: row.id, keyId: key.keyId, ...buildKeyGame(row, key.teamId) } : [];
  });
}

/** Lists the known schedules among the opponents of `additions`. */
async function listKnownSchedules(database: Database, additions: Addition[]) {
  const { rows } = await sql<{ opponentId: string; season: number; endDate: string }>`
    select opponent_id, season, max(date) as end_date
    from unnest(${uniq(additions.map(({ opponentId }) => opponentId))}::text[]) as opponent_id
    join games on opponent_id in (home_id, away_id)
    left join game_feed_states on game_id = games.id
    where season = any(${uniq(additions.map(({ season }) => season))})
      and (
        state -> 'hasOnlyKeys' is null
        or state -> 'keyIds' @> any(array(select to_jsonb(id) from feed_keys where team_id is null))
      )
    group by opponent_id, season
    having count(*) >= ${KNOWN_SCHEDULE_GAME_COUNT}
  `.execute(database);
  return rows;
}

/** Throws a `KeyLimitError` if `updates` take a team's key over one of its limits on games. */
export async function checkGameLimits(
  database: Database,
  updates: AcceptedUpdate[],
): Promise<void> {
  const additionsByGame = findAdditions(updates);
  if (additionsByGame.size === 0) return;
  const additions = [...additionsByGame.values()];
  const changedIds = new Set([...additionsByGame.keys()].map((game) => game.id));
  const storedGames = await listKeyGames(database, additions);
  const schedules = await listKnownSchedules(database, additions);

  const countedGames = storedGames.filter(({ gameId }) => !changedIds.has(gameId));
  const reasons: LimitReasons = new Map();
  for (const [game, addition] of additionsByGame) {
    const schedule = schedules.find(
      ({ opponentId, season }) => opponentId === addition.opponentId && season === addition.season,
    );
    const otherGames = countedGames.filter(({ keyId }) => keyId === addition.keyId);
    const reason = findGameLimitError(addition, otherGames, schedule?.endDate);
    if (!reason) {
      countedGames.push({ gameId: game.id, ...addition });
      continue;
    }
    for (const accepted of updates) {
      if (accepted.game === game) reasons.set(accepted.reportedUpdate, reason);
    }
  }
  throwIfLimitExceeded(reasons);
}
