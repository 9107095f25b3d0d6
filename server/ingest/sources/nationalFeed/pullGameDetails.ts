import { pick } from "es-toolkit";

import { hasStarted } from "@chalkline/core/games/gameStatus";
import type { GameStatus } from "@chalkline/core/schemas/games";

import { applyGameUpdates } from "../../games/applyGameUpdates";
import { parseUpdate } from "../../games/parseUpdate";
import { getDetailsIntervalMs } from "./cadence";
import { ignoreStatus } from "./client";
import { readContest } from "./readers/contest";
import { readGameDetails, type ListResponses } from "./readers/gameDetails";
import { NATIONAL_SOURCE, type PullContext } from "./source";
import type { PulledGameRow } from "./tables";

/** The source responds with this for an empty box score or play list. */
const EMPTY_LIST_STATUS = 502;
const LIST_PATHS = { boxScore: "boxscore", plays: "play-by-play" };

interface ReadResult {
  status: GameStatus;
  /** False if a list that the game is said to have did not arrive. */
  isComplete: boolean;
}

function createInvalidDetailsError(reason: string | null): Error {
  return new Error(`The details are invalid: ${reason}`);
}

async function applyGameDetails(context: PullContext, game: PulledGameRow): Promise<ReadResult> {
  const { client, clock } = context;
  const path = `/game/${game.sourceId}`;
  const { scoreboardUpdate } = game;
  const contest = readContest(await client.getJson(path), scoreboardUpdate.sport);
  // Stamped now, so that a scoreboard that is read while the lists load makes this update stale.
  const updatedAt = clock.now().toISOString();
  const { status } = contest.state;
  if (status === "scheduled" && hasStarted(scoreboardUpdate)) return { status, isComplete: false };

  const buildUpdate = (responses: ListResponses) => ({
    ...pick(scoreboardUpdate, ["sourceId", "sport", "date", "startTime", "home", "away"]),
    ...readGameDetails(contest, responses),
    ...contest.labels,
    updatedAt,
  });

  // A failed or invalid list must not lose the contest or the other list, so its error is thrown last.
  const listErrors: unknown[] = [];
  async function getValidList(name: keyof ListResponses): Promise<unknown> {
    try {
      const request = client.getJson(`${path}/${LIST_PATHS[name]}`);
      const response = await ignoreStatus(EMPTY_LIST_STATUS, request);
      const parsed = parseUpdate(buildUpdate({ [name]: response }));
      if ("error" in parsed) throw createInvalidDetailsError(parsed.error);
      return response;
    } catch (error) {
      listErrors.push(error);
      return undefined;
    }
  }

  const hasLists = contest.state.homeRuns != null;
  const [boxScore, plays] = await Promise.all([
    hasLists && contest.hasBoxScore ? getValidList("boxScore") : null,
    hasLists && contest.hasPlays ? getValidList("plays") : null,
  ]);
  const update = buildUpdate({ boxScore, plays });
  const [result] = await applyGameUpdates(context, [update], NATIONAL_SOURCE);
  if (result?.outcome === "rejected" && !result.gameId) {
    throw createInvalidDetailsError(result.reason);
  }
  if (listErrors.length > 0) throw listErrors[0];
  return { status, isComplete: boxScore !== undefined && plays !== undefined };
}

async function scheduleNextRead(
  { database, clock }: PullContext,
  game: PulledGameRow,
  { status, isComplete }: ReadResult,
): Promise<void> {
  const now = clock.now();
  const failureCount = isComplete ? 0 : game.failureCount + 1;
  const ageMs = now.getTime() - Date.parse(game.changedAt);
  const intervalMs = getDetailsIntervalMs(status, ageMs, failureCount);
  const detailsDueAt =
    intervalMs === null ? null : new Date(now.getTime() + intervalMs).toISOString();
  await database
    .updateTable("pulledGames")
    .set({ failureCount, detailsDueAt, detailsReadAt: now.toISOString() })
    .where("sourceId", "=", game.sourceId)
    .execute();
}

/** Stores a game's state, line score, box score and plays, and schedules their next read. */
export async function pullGameDetails(context: PullContext, game: PulledGameRow): Promise<void> {
  let result: ReadResult = { status: game.scoreboardUpdate.status, isComplete: false };
  try {
    result = await applyGameDetails(context, game);
  } finally {
    await scheduleNextRead(context, game, result);
  }
}
