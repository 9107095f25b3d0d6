import { sortBy, union } from "es-toolkit";

import { groupRegionalGames, type RegionalGroup } from "../seasons/regionalGroups";
import { listOpeners, type BracketGame } from "./bracketGames";
import { getFormat, REGIONAL_TEAM_COUNT, SEEDS_IN_OPENER_ORDER } from "./formats";
import { findSeed } from "./progress";
import { resolveBestFit } from "./resolveBracket";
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

/** The three ways to pair four teams, as indexes. */
const PAIRINGS = [
  [0, 1, 2, 3],
  [0, 2, 1, 3],
  [0, 3, 1, 2],
];

/** The possible orders of the entrants, likeliest first. Each two in a row play an opener. */
function listEntrantOrders({ teamIds, games, stated }: RegionalGroup<BracketGame>) {
  if (stated?.hasOpeners) return [stated.teamIds];
  if (games.length === 0) {
    const findSeededId = (seed: number) => stated?.teamIds[stated.seeds.indexOf(seed)] ?? null;
    return [SEEDS_IN_OPENER_ORDER.map(findSeededId)];
  }
  const openerTeamIds = listOpeners(games).flatMap(({ awayId, homeId }) => [awayId, homeId]);
  const orderedIds = union(openerTeamIds, teamIds);
  return PAIRINGS.map((indexes) => indexes.map((index) => orderedIds[index] ?? null));
}

function resolveRegional(group: RegionalGroup<BracketGame>, input: TournamentInput): ResolvedSite {
  const { games, stated } = group;
  const format = getFormat(input.sport, "regional");
  const laterGames = input.games.filter(({ stage }) => stage !== "regional");
  const expectedWinnerId = stated?.winnerId ?? findAdvancedTeamId(group.teamIds, laterGames);
  const bracket = resolveBestFit(
    listEntrantOrders(group).map((order) => ({
      format,
      entrants: order.map(createEntrant),
      games,
      expectedWinnerId,
    })),
  );

  const hostId = stated?.hostId ?? findSettledHostId(group.teamIds, games);
  const teams = sortBy(
    group.teamIds.map((teamId) => ({ teamId, seed: findSeed(stated, teamId) })),
    [({ seed }) => seed ?? Infinity, ({ teamId }) => Number(teamId !== hostId), "teamId"],
  );
  return {
    id: buildSiteId(input, { round: "regional", teamIds: group.teamIds }),
    stage: "regional",
    name: buildSiteName("Regional", { stated, games, hostId }, input),
    teamIds: teams.map(({ teamId }) => teamId),
    seeds: teams.map(({ seed }) => seed),
    nationalSeed: stated?.nationalSeed ?? null,
    hostId,
    winnerId: stated?.winnerId ?? bracket.winnerId ?? expectedWinnerId,
    regionalIds: [],
    format,
    slots: bracket.slots,
    entrantLabels: teams.map(() => "Opener to be announced"),
    areOpenersLinked: true,
    openerDates: [],
  };
}

/** The regionals whose four teams are known, by national seed and then by name. */
export function resolveRegionals(input: TournamentInput): ResolvedSite[] {
  const games = input.games.filter(({ stage }) => stage === "regional");
  const regionals = groupRegionalGames(games, input.field.sites)
    .filter(({ teamIds }) => teamIds.length === REGIONAL_TEAM_COUNT)
    .map((group) => resolveRegional(group, input));
  return sortSites(regionals);
}
