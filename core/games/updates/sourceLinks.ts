import { getGameSeason } from "../gameSeason";
import type { GameSource, ResolvedUpdate, SourceLink, TrackedGame } from "./trackedGame";

/** Identifies a source. Feed keys with one name share it. */
export function buildSourceKey({ kind, name }: GameSource): string {
  return `${kind}:${name}`;
}

/** The namespace of a source's game ids. Keys of one name share it only if they are for one team. */
export function buildGameSourceKey(source: GameSource): string {
  return source.teamId ? `team:${source.teamId}:${source.name}` : buildSourceKey(source);
}

/** Lists the ids under which `source` reports `game`. */
export function listSourceLinks({ sourceLinks }: TrackedGame, source: GameSource): SourceLink[] {
  const sourceKey = buildGameSourceKey(source);
  return sourceLinks.filter((link) => link.sourceKey === sourceKey);
}

/** A source that has an id for each of two games says that they are not the same game. */
export function hasCommonSource(first: TrackedGame, second: TrackedGame): boolean {
  const sourceKeys = first.sourceLinks.map((link) => link.sourceKey);
  return second.sourceLinks.some((link) => sourceKeys.includes(link.sourceKey));
}

/** The season within which the `sourceId` of `update` names `game`. */
export function getLinkSeason({ fields }: TrackedGame, update: ResolvedUpdate): number {
  const { season, date, stage = fields.stage, postseason = fields.postseason } = update;
  return season ?? getGameSeason({ date, stage, postseason });
}

/** Finds the link by which the `sourceId` of `update` names `game`. */
export function findSourceLink(game: TrackedGame, update: ResolvedUpdate): SourceLink | undefined {
  const { sport, season, date } = game.fields;
  if (sport !== update.sport) return undefined;
  const linkSeason = getLinkSeason(game, update);
  // A stated stage or a correction can move a game out of the season in which it was linked.
  const isSameSeason = season === linkSeason || date === update.date;
  return listSourceLinks(game, update.source).find(
    (link) => link.sourceId === update.sourceId && (isSameSeason || link.season === linkSeason),
  );
}
