import { maxBy, partition, sortBy } from "es-toolkit";

import type { StatedSite } from "../schemas/tournament";
import { REGIONAL_COUNT, REGIONAL_TEAM_COUNT } from "../tournaments/formats";
import { groupConnectedGames, groupGames, isAmongTeams, listTeamIds } from "./gameGroups";
import type { ReportedGame } from "./scheduleGame";

type SiteGame = Pick<ReportedGame, "homeId" | "awayId" | "venue" | "sourceOrder">;

/** A regional, or as much of one as its games have linked so far. */
export interface RegionalGroup<Item> {
  teamIds: string[];
  games: Item[];
  stated?: StatedSite;
}

const countTeams = (games: SiteGame[]) => listTeamIds(games).length;
const isWholeRegional = (games: SiteGame[]) => countTeams(games) === REGIONAL_TEAM_COUNT;

/** A row that names a wrong team links too many. Dropping that row leaves the most whole regionals. */
function splitOversizedGroup<Item extends SiteGame>(games: Item[]): Item[][] {
  if (countTeams(games) <= REGIONAL_TEAM_COUNT) return [games];
  const splits = [...games]
    .reverse()
    .map((dropped) => groupConnectedGames(games.filter((game) => game !== dropped)));
  const bestSplit = maxBy(splits, (groups) => groups.filter(isWholeRegional).length);
  return bestSplit?.some(isWholeRegional) ? bestSplit.flatMap(splitOversizedGroup) : [games];
}

/** Joins each two unlinked openers that alone share a key other than `null`. */
function linkOpeners<Item extends SiteGame>(
  groups: Item[][],
  getKey: (games: Item[]) => string | number | null,
): Item[][] {
  const [openers, others] = partition(
    groups,
    (games) => countTeams(games) === 2 && getKey(games) !== null,
  );
  const linked = groupGames(openers, getKey).flatMap((candidates) =>
    candidates.length === 2 ? [candidates.flat()] : candidates,
  );
  return [...others, ...linked];
}

/**
 * The national feed gives each site a block of ids, which starts with its two openers. Maps each
 * `sourceOrder` to the first of its consecutive run, unless the runs are too few to be such blocks.
 */
function findIdBlocks(games: SiteGame[]): Map<number | null, number> {
  const blocks = new Map<number | null, number>();
  for (const { sourceOrder } of sortBy(games, [(game) => game.sourceOrder ?? 0])) {
    if (sourceOrder !== null) blocks.set(sourceOrder, blocks.get(sourceOrder - 1) ?? sourceOrder);
  }
  const numberedGames = games.filter(({ sourceOrder }) => sourceOrder !== null);
  const runs = groupGames(numberedGames, ({ sourceOrder }) => blocks.get(sourceOrder));
  const areBlocks =
    runs.filter(isWholeRegional).length >= REGIONAL_COUNT / 2 &&
    runs.every((run) => countTeams(run) <= REGIONAL_TEAM_COUNT);
  return areBlocks ? blocks : new Map<number | null, number>();
}

/**
 * Splits the regional round's `games` by site, keeping their order. A stated site comes first.
 * Other teams are linked by their games, and two openers by their venue, by their source's ids,
 * or by being the last two.
 */
export function groupRegionalGames<Item extends SiteGame>(
  games: Item[],
  statedSites: StatedSite[],
): RegionalGroup<Item>[] {
  const statedRegionals = statedSites.filter(({ stage }) => stage === "regional");
  const statedIds = new Set(statedRegionals.flatMap(({ teamIds }) => teamIds));
  const otherGames = games.filter(
    ({ homeId, awayId }) => !statedIds.has(homeId) && !statedIds.has(awayId),
  );

  const idBlocks = findIdBlocks(games);
  let groups = groupConnectedGames(otherGames).flatMap<Item[]>(splitOversizedGroup);
  groups = linkOpeners(groups, ([game]) => game?.venue ?? null);
  groups = linkOpeners(groups, ([game]) => idBlocks.get(game?.sourceOrder ?? null) ?? null);
  if (statedRegionals.length + groups.filter(isWholeRegional).length === REGIONAL_COUNT - 1)
    groups = linkOpeners(groups, () => "last site");

  const sites = [
    ...statedRegionals.map((stated) => ({ teamIds: stated.teamIds, stated })),
    ...groups.map((group) => ({ teamIds: listTeamIds(group) })),
  ];
  return sites.map((site) => ({
    ...site,
    games: games.filter((game) => isAmongTeams(game, site.teamIds)),
  }));
}
