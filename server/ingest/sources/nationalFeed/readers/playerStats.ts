import { isUndefined, omitBy } from "es-toolkit";

import type { BoxLineUpdate } from "@chalkline/core/schemas/feed";
import type { BattingStats, Decision, FieldingStats } from "@chalkline/core/schemas/stats";

import type { ReportedPlayer, ReportedTeam } from "./boxScoreReply";

type PitchingUpdate = Extract<BoxLineUpdate, { type: "pitch" }>["stats"];

const NON_FIELDING_POSITIONS = ["dh", "dp", "ph", "pr", ""];

/** An unknown statistic has no key. */
function omitUnknown<Stats extends object>(stats: Stats): Partial<Stats> {
  return omitBy(stats, isUndefined);
}

function listPositions(player: ReportedPlayer): string[] {
  return player.position.toLowerCase().split("/");
}

function hasPitcherStats(team: ReportedTeam): boolean {
  return team.playerStats.some((player) => player.pitcherStats);
}

/** In a box without `pitcherStats`, a pitcher's runs, walks and strikeouts are in `batterStats`. */
function hasLeakedPitching(player: ReportedPlayer, team: ReportedTeam): boolean {
  return !hasPitcherStats(team) && listPositions(player).includes("p");
}

function isNonBattingPitcher({ position, batterStats }: ReportedPlayer): boolean {
  return position.toLowerCase() === "p" && !batterStats?.atBats && !batterStats?.runsBattedIn;
}

/**
 * `hittingSeason` holds this game's figures in regular-season boxes, but the season's in tournament
 * boxes. There, the team's list of hits names the batter by last name.
 */
function readExtraBaseHits(
  player: ReportedPlayer,
  team: ReportedTeam,
  hitType: "doubles" | "triples" | "homeRuns",
): number | undefined {
  const { batterStats, hittingSeason, lastName } = player;
  if (batterStats?.hits === 0) return 0;
  if (hittingSeason?.atBats === batterStats?.atBats && hittingSeason?.hits === batterStats?.hits) {
    return hittingSeason?.[hitType];
  }
  const hitList = team.teamStats?.battingStats[hitType];
  const namesakesWithHits = team.playerStats.filter(
    (teammate) => teammate.lastName === lastName && teammate.batterStats?.hits,
  );
  if (!hitList || namesakesWithHits.length !== 1) return undefined;
  return hitList.find((entry) => entry.lastName === lastName)?.total ?? 0;
}

export function readBattingStats(player: ReportedPlayer, team: ReportedTeam): BattingStats | null {
  if (!player.batterStats) return null;
  const { atBats, runsScored, hits, runsBattedIn, walks, strikeouts } = player.batterStats;
  // A box without `pitcherStats` gives every batter 0 strikeouts, whatever happened.
  const SO = strikeouts === 0 && !hasPitcherStats(team) ? undefined : strikeouts;
  const stats = {
    AB: atBats,
    H: hits,
    RBI: runsBattedIn,
    "2B": readExtraBaseHits(player, team, "doubles"),
    "3B": readExtraBaseHits(player, team, "triples"),
    HR: readExtraBaseHits(player, team, "homeRuns"),
    ...(!hasLeakedPitching(player, team) && { R: runsScored, BB: walks, SO }),
  };
  const hasPitched = player.pitcherStats !== undefined || isNonBattingPitcher(player);
  return hasPitched && !Object.values(stats).some(Boolean) ? null : omitUnknown(stats);
}

export function readPitchingStats(
  player: ReportedPlayer,
  team: ReportedTeam,
): PitchingUpdate | null {
  const { pitcherStats, batterStats } = player;
  if (pitcherStats) {
    return omitUnknown({
      IP: /^\d{1,2}(\.[012])?$/.exec(pitcherStats.inningsPitched)?.[0],
      H: pitcherStats.hitsAllowed,
      R: pitcherStats.runsAllowed,
      ER: pitcherStats.earnedRunsAllowed,
      BB: pitcherStats.walksAllowed,
      SO: pitcherStats.strikeouts,
      BF: pitcherStats.battersFaced,
    });
  }
  if (!hasLeakedPitching(player, team)) return null;
  // For a pitcher who also batted, each leaked figure may belong to either line.
  if (!isNonBattingPitcher(player)) return {};
  return omitUnknown({
    R: batterStats?.runsScored,
    BB: batterStats?.walks,
    SO: batterStats?.strikeouts,
  });
}

export function readDecision({ pitcherStats }: ReportedPlayer): Decision | null {
  if (pitcherStats?.win) return "W";
  if (pitcherStats?.loss) return "L";
  return pitcherStats?.save ? "S" : null;
}

export function readFieldingStats(player: ReportedPlayer): FieldingStats | null {
  const { fieldStats } = player;
  if (!fieldStats) return null;
  const stats = {
    PO: fieldStats.putouts,
    A: fieldStats.assists,
    E: fieldStats.errors,
    DP: fieldStats.involvedInDoublePlays,
    PB: fieldStats.passedBalls,
    SBA: fieldStats.stolenBasesAgainst,
    CSB: fieldStats.caughtStealingBy,
  };
  const hasFielded = listPositions(player).some((code) => !NON_FIELDING_POSITIONS.includes(code));
  return hasFielded || Object.values(stats).some(Boolean) ? omitUnknown(stats) : null;
}
