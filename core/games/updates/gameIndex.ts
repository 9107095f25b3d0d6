import { buildGameSourceKey, findSourceLink } from "./sourceLinks";
import type { Matchup, ResolvedUpdate, SourceLink, TrackedGame } from "./trackedGame";

export interface IndexedGame extends TrackedGame {
  id: string;
}

function buildTeamsKey({ homeId, awayId }: Matchup): string {
  return homeId < awayId ? `teams ${homeId} ${awayId}` : `teams ${awayId} ${homeId}`;
}

function buildLinkKey(sourceKey: string, sourceId: string): string {
  return `link ${sourceKey} ${sourceId}`;
}

/** Finds games by id, source id, teams and date, in a time that does not grow with their number. */
export class GameIndex<Game extends IndexedGame> {
  /** A game stays under a key that it no longer has, so every lookup filters its results. */
  private readonly gamesByKey = new Map<string, Set<Game>>();
  private readonly removedGames = new Set<Game>();

  constructor(games: Game[]) {
    for (const game of games) {
      this.indexGame(game);
      for (const link of game.sourceLinks) this.indexLink(game, link);
    }
  }

  /** Adds `game`. Call it again after a change to the game's teams or date. */
  indexGame(game: Game): void {
    const { id, fields, state } = game;
    const teamsKey = buildTeamsKey(fields);
    const keys = [`id ${id}`, teamsKey, `${teamsKey} ${fields.date}`];
    if (state.movedFrom) keys.push(`${teamsKey} ${state.movedFrom.date}`);
    for (const key of keys) this.addEntry(key, game);
  }

  indexLink(game: Game, { sourceKey, sourceId }: SourceLink): void {
    this.addEntry(buildLinkKey(sourceKey, sourceId), game);
  }

  removeGame(game: Game): void {
    this.removedGames.add(game);
  }

  findById(gameId: string): Game | undefined {
    return this.listEntries(`id ${gameId}`)[0];
  }

  findLink(update: ResolvedUpdate): { game: Game; link: SourceLink } | undefined {
    const { source, sourceId } = update;
    if (sourceId === undefined) return undefined;
    for (const game of this.listEntries(buildLinkKey(buildGameSourceKey(source), sourceId))) {
      const link = findSourceLink(game, update);
      if (link) return { game, link };
    }
    return undefined;
  }

  /** Lists the games between the teams of `matchup`, on any date. */
  listBetweenTeams(matchup: Matchup): Game[] {
    const teamsKey = buildTeamsKey(matchup);
    return this.listEntries(teamsKey).filter(({ fields }) => buildTeamsKey(fields) === teamsKey);
  }

  /** Lists the games between the teams of `matchup` that are on its date, or were moved from it. */
  listOnDate(matchup: Matchup): Game[] {
    const { date } = matchup;
    const teamsKey = buildTeamsKey(matchup);
    return this.listEntries(`${teamsKey} ${date}`).filter(
      ({ fields, state }) =>
        (fields.date === date || state.movedFrom?.date === date) &&
        buildTeamsKey(fields) === teamsKey,
    );
  }

  private addEntry(key: string, game: Game): void {
    this.gamesByKey.set(key, (this.gamesByKey.get(key) ?? new Set<Game>()).add(game));
  }

  private listEntries(key: string): Game[] {
    return [...(this.gamesByKey.get(key) ?? [])].filter((game) => !this.removedGames.has(game));
  }
}
