import type { GameSource, SourceLink, TrackedGame } from "./trackedGame";

/** The namespace of a source's game and player ids. Feed keys with one name share it. */
export function buildSourceKey({ kind, name }: GameSource): string {
  return `${kind}:${name}`;
}

/** Lists the ids under which `source` reports `game`. */
export function listSourceLinks({ sourceLinks }: TrackedGame, source: GameSource): SourceLink[] {
  const sourceKey = buildSourceKey(source);
  return sourceLinks.filter((link) => link.sourceKey === sourceKey);
}

/** A source that has an id for each of two games says that they are not the same game. */
export function hasCommonSource(first: TrackedGame, second: TrackedGame): boolean {
  const sourceKeys = first.sourceLinks.map((link) => link.sourceKey);
  return second.sourceLinks.some((link) => sourceKeys.includes(link.sourceKey));
}
