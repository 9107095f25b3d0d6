import { setTimeout as sleep } from "node:timers/promises";

import { REGULATION_INNINGS } from "@chalkline/core/games/sports";
import { settleGame } from "@chalkline/core/stats/settleGame";

import { buildRecapInput } from "../../server/derived/recaps/writer/recapInput";
import { buildSnapshot, postGames } from "./games";

const POLL_INTERVAL_MS = 10;

/** Settles a snapshot, as storing and loading it would. */
export function settleSnapshot({ box = [], plays = [], ...snapshot }, reportOverrides = {}) {
  const scheduledInnings = REGULATION_INNINGS[snapshot.sport];
  return settleGame({
    game: {
      gameNumber: 1,
      inning: null,
      scheduledInnings,
      lineScore: null,
      stage: "regular",
      series: null,
      stakes: null,
      homeId: snapshot.home,
      awayId: snapshot.away,
      ...snapshot,
    },
    lines: box.map((line) => ({
      playerId: line.side + line.name,
      starter: null,
      decision: null,
      ...line,
    })),
    plays,
    roster: [],
    boxStatus: snapshot.status,
    lineScoreStatus: snapshot.status,
    ...reportOverrides,
  });
}

export function convertToRecapInput(snapshot, pregameProbability = 0.5) {
  const buildTeam = (name) => ({
    name,
    nickname: null,
    pollRank: null,
    record: null,
    nextGame: null,
  });
  const teams = { home: buildTeam(snapshot.home), away: buildTeam(snapshot.away) };
  return buildRecapInput(settleSnapshot(snapshot), teams, pregameProbability);
}

export function buildPitcher(side, name, stats, decision = null) {
  return { side, type: "pitch", name, decision, stats };
}

export function buildBatter(side, name, stats) {
  return { side, type: "bat", name, stats };
}

/** Each row is `[inning, half, text]`, optionally followed by the home and away runs. */
export function buildPlays(rows) {
  return rows.map(([inning, half, text, homeRuns = null, awayRuns = null], seq) => ({
    seq,
    inning,
    half,
    text,
    homeRuns,
    awayRuns,
  }));
}

/** Texas 3, UC Davis 1. Sam Doe gets the win unless `decision` is null; Al Roe is the top hitter. */
export function buildFinalSnapshot({ decision = "W", ...overrides } = {}) {
  return buildSnapshot({
    status: "final",
    inning: 9,
    homeRuns: 3,
    awayRuns: 1,
    box: [
      buildBatter("away", "Ty Poe", { AB: 4, R: 1, H: 2, HR: 1, RBI: 1 }),
      buildBatter("home", "Al Roe", { AB: 4, R: 1, H: 3, HR: 1, RBI: 3 }),
      buildPitcher("away", "Cy Moe", { outs: 24, H: 7, R: 3, ER: 3, BB: 2, SO: 4 }),
      buildPitcher("home", "Sam Doe", { outs: 20, H: 4, R: 1, ER: 1, BB: 1, SO: 8 }, decision),
      buildPitcher("home", "Lou Coe", { outs: 7, H: 1, R: 0, ER: 0, BB: 0, SO: 2 }),
    ],
    plays: buildPlays([
      [2, "top", "Poe homered to left field, RBI."],
      [4, "bottom", "Roe, A. homered to center field, 3 RBI; Loe scored; Noe scored."],
    ]),
    ...overrides,
  });
}

/** Resolves to the game's recap once `isExpected(recap)` holds. The test's timeout bounds the wait. */
export async function waitForRecap(server, gameId, isExpected = Boolean) {
  for (;;) {
    const { recap } = await server.getJson(`/games/${gameId}`);
    if (isExpected(recap)) return recap;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Posts a final and resolves to its recap. */
export async function postFinal(server, overrides) {
  const [{ gameId }] = await postGames(server, [buildFinalSnapshot(overrides)]);
  return waitForRecap(server, gameId);
}
