import { mean } from "es-toolkit";

import { isCountedFinal } from "@chalkline/core/games/results";
import { calculateRpi } from "@chalkline/core/rankings/rpi";
import { buildRpiSeason } from "@chalkline/core/rankings/rpiSeason";
import { inferSeasonStructure } from "@chalkline/core/seasons/inferSeasonStructure";

import { readOfficialRpiRows, readSoftball2026 } from "./unlabelledSeasons";

export function readRpiSeason() {
  const { games, league } = readSoftball2026();
  const finals = inferSeasonStructure(games, league).filter(isCountedFinal);
  return buildRpiSeason(finals, [...league.conferenceIds.keys()]);
}

/** Compares our ranks of the 2026 softball `season` with the NCAA's final table. */
export function compareWithOfficialRpi(season) {
  const ranks = new Map(calculateRpi("softball", season).map(({ teamId, rank }) => [teamId, rank]));
  const pairs = readOfficialRpiRows().map(({ slug, Rank }) => [ranks.get(slug), Number(Rank)]);
  const errors = pairs.map(([rank, officialRank]) => Math.abs(rank - officialRank));
  return {
    teamCount: pairs.length,
    meanError: mean(errors),
    maxError: Math.max(...errors),
    countWithin: (limit) => errors.filter((error) => error <= limit).length,
    countSharedTop: (limit) => pairs.filter((pair) => Math.max(...pair) <= limit).length,
  };
}
