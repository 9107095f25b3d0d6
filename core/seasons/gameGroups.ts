import type { Game } from "../schemas/games";

type Matchup = Pick<Game, "homeId" | "awayId">;

/** A list with at least one game. */
export type GameGroup<Item> = [Item, ...Item[]];

function addToGroup<Key, Item>(groups: Map<Key, GameGroup<Item>>, key: Key, game: Item): void {
  const group = groups.get(key);
  if (group) group.push(game);
  else groups.set(key, [game]);
}

/** Groups, and the games in each, keep the order of `games`. */
export function groupGames<Item>(
  games: Item[],
  getKey: (game: Item) => unknown,
): GameGroup<Item>[] {
  const groups = new Map<unknown, GameGroup<Item>>();
  for (const game of games) addToGroup(groups, getKey(game), game);
  return [...groups.values()];
}

export function groupGamesByTeam<Item extends Matchup>(
  games: Item[],
): Map<string, GameGroup<Item>> {
  const gamesByTeam = new Map<string, GameGroup<Item>>();
  for (const game of games) {
    addToGroup(gamesByTeam, game.homeId, game);
    addToGroup(gamesByTeam, game.awayId, game);
  }
  return gamesByTeam;
}

export function listTeamIds(games: Matchup[]): string[] {
  const teamIds = new Set<string>();
  for (const { homeId, awayId } of games) teamIds.add(homeId).add(awayId);
  return [...teamIds];
}

export function hasTeam({ homeId, awayId }: Matchup, teamId: string): boolean {
  return homeId === teamId || awayId === teamId;
}

export function isAmongTeams({ homeId, awayId }: Matchup, teamIds: string[]): boolean {
  return teamIds.includes(homeId) && teamIds.includes(awayId);
}

export function haveCommonTeam(first: Matchup, second: Matchup): boolean {
  return hasTeam(first, second.homeId) || hasTeam(first, second.awayId);
}

/** The connected components of the graph whose nodes are teams and whose edges are `games`. */
export function groupConnectedGames<Item extends Matchup>(games: Item[]): GameGroup<Item>[] {
  const parentIds = new Map<string, string>();
  function findRootId(teamId: string): string {
    const parentId = parentIds.get(teamId);
    return parentId === undefined ? teamId : findRootId(parentId);
  }
  for (const { homeId, awayId } of games) {
    const homeRootId = findRootId(homeId);
    const awayRootId = findRootId(awayId);
    if (homeRootId !== awayRootId) parentIds.set(awayRootId, homeRootId);
  }
  return groupGames(games, (game) => findRootId(game.homeId));
}
