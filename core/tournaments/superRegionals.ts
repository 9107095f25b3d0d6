import { compact, orderBy, sortBy } from "es-toolkit";

import type { StatedSite } from "../schemas/tournament";
import { groupGames, isAmongTeams, listTeamIds } from "../seasons/gameGroups";
import { getFormat, REGIONAL_COUNT } from "./formats";
import { resolveBracket } from "./resolveBracket";
import {
  buildSiteName,
  createEntrant,
  findAdvancedTeamId,
  findSettledHostId,
  sortSites,
  type ResolvedSite,
  type TournamentInput,
} from "./resolvedSite";
import { buildSiteId } from "./siteIds";

/** Each of the two `teamIds` stands for its regional, or for itself if it has none. */
interface Pairing {
  teamIds: string[];
  stated?: StatedSite;
}

function findRegional(regionals: ResolvedSite[], teamId: string): ResolvedSite | undefined {
  return regionals.find(({ teamIds }) => teamIds.includes(teamId));
}

/** The pairs of regional winners that have games, those with the most first. */
function listPlayedPairings(input: TournamentInput, regionals: ResolvedSite[]): Pairing[] {
  function canPlay(teamId: string): boolean {
    const regional = findRegional(regionals, teamId);
    return regional ? regional.winnerId === teamId : regionals.length < REGIONAL_COUNT;
  }
  const games = input.games.filter(
    ({ stage, homeId, awayId }) => stage === "super_regional" && canPlay(homeId) && canPlay(awayId),
  );
  const series = groupGames(games, (game) => listTeamIds([game]).sort().join());
  return orderBy(series, ["length"], ["desc"]).map((seriesGames) => ({
    teamIds: listTeamIds(seriesGames),
  }));
}

/** National seed 1's regional meets 16's, and so on. */
function listSeededPairings(regionals: ResolvedSite[]): Pairing[] {
  return regionals.flatMap(({ nationalSeed, teamIds }) => {
    if (nationalSeed === null) return [];
    const other = regionals.find((site) => site.nationalSeed === REGIONAL_COUNT + 1 - nationalSeed);
    return other ? { teamIds: compact([teamIds[0], other.teamIds[0]]) } : [];
  });
}

/** A stated pairing outranks the games, which outrank the seeds. The last two regionals meet. */
function listPairings(input: TournamentInput, regionals: ResolvedSite[]): Pairing[] {
  const statedPairings = input.field.sites
    .filter(({ stage }) => stage === "super_regional")
    .map((stated) => ({ teamIds: stated.teamIds, stated }));
  const candidates = [
    ...statedPairings,
    ...listPlayedPairings(input, regionals),
    ...listSeededPairings(regionals),
  ];

  const pairings: Pairing[] = [];
  const pairedKeys = new Set<string>();
  for (const pairing of candidates) {
    const keys = pairing.teamIds.map((teamId) => findRegional(regionals, teamId)?.id ?? teamId);
    if (keys[0] === keys[1] || keys.some((key) => pairedKeys.has(key))) continue;
    for (const key of keys) pairedKeys.add(key);
    pairings.push(pairing);
  }

  const unpaired = regionals.filter(({ id }) => !pairedKeys.has(id));
  if (regionals.length === REGIONAL_COUNT && unpaired.length === 2)
    pairings.push({ teamIds: unpaired.flatMap(({ teamIds }) => teamIds[0] ?? []) });
  return pairings;
}

function describeSide(regionals: ResolvedSite[], teamId: string) {
  const regional = findRegional(regionals, teamId);
  const entrantId = regional ? regional.winnerId : teamId;
  const isTopSeed = regional?.teamIds[0] === entrantId;
  return {
    regional,
    entrantId,
    possibleIds: regional?.teamIds ?? [teamId],
    nationalSeed: isTopSeed ? regional.nationalSeed : null,
  };
}

function resolveSuperRegional(
  { teamIds: pairedIds, stated }: Pairing,
  input: TournamentInput,
  regionals: ResolvedSite[],
): ResolvedSite {
  const sides = sortBy(
    pairedIds.map((teamId) => describeSide(regionals, teamId)),
    [({ regional }) => regional?.nationalSeed ?? Infinity],
  );
  const decidedSides = sides.filter(({ entrantId }) => entrantId !== null);
  const teamIds = compact(sides.map(({ entrantId }) => entrantId));
  const games = input.games.filter(
    (game) => game.stage === "super_regional" && isAmongTeams(game, teamIds),
  );
  const laterGames = input.games.filter(({ stage }) => stage === "world_series");
  const statedWinnerId = teamIds.find((teamId) => teamId === stated?.winnerId);
  const expectedWinnerId = statedWinnerId ?? findAdvancedTeamId(teamIds, laterGames);
  const format = getFormat(input.sport, "super_regional");
  const entrants = sides.map(({ entrantId }) => createEntrant(entrantId));
  const bracket = resolveBracket({ format, entrants, games, expectedWinnerId });
  const hostId =
    teamIds.find((teamId) => teamId === stated?.hostId) ?? findSettledHostId(teamIds, games);

  return {
    id: buildSiteId(input, { round: "super", teamIds: sides.flatMap((side) => side.possibleIds) }),
    stage: "super_regional",
    name: buildSiteName("Super Regional", { stated, games, hostId }, input),
    teamIds,
    seeds: decidedSides.map(({ nationalSeed }) => nationalSeed),
    nationalSeed: sides[0]?.regional?.nationalSeed ?? null,
    hostId,
    winnerId: statedWinnerId ?? bracket.winnerId ?? expectedWinnerId,
    regionalIds: compact(sides.map(({ regional }) => regional?.id)),
    format,
    slots: bracket.slots,
    entrantLabels: sides.map(({ regional }) => `${regional?.name ?? "Regional"} winner`),
    areOpenersLinked: true,
    openerDates: [],
  };
}

/** The super regionals whose pairing is known, by national seed and then by name. */
export function resolveSuperRegionals(
  input: TournamentInput,
  regionals: ResolvedSite[],
): ResolvedSite[] {
  return sortSites(
    listPairings(input, regionals).map((pairing) =>
      resolveSuperRegional(pairing, input, regionals),
    ),
  );
}
