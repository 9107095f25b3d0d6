import { hasStarted } from "../gameStatus";
import { hasDifferentStart, hasSameScore } from "./matchGame";
import { listSourceLinks } from "./sourceLinks";
import type { ResolvedUpdate, TrackedGame } from "./trackedGame";

/**
 * Whether an id that was taken for a duplicate of `game` now describes a game of its own.
 * Schedules often give both games of a doubleheader the same start time.
 */
export function hasDiverged(game: TrackedGame, update: ResolvedUpdate): boolean {
  if ((update.gameNumber ?? game.fields.gameNumber) !== game.fields.gameNumber) return true;
  if (hasDifferentStart(game, update)) return true;
  const isConfirmed = game.state.confirmedDuplicateIds?.some((id) => id === update.sourceId);
  if (isConfirmed && update.status === "final") return false;
  const isNewer = [game.state.pushedUpdatedAt, game.state.pulledUpdatedAt].every(
    (updatedAt) => !updatedAt || Date.parse(update.updatedAt) >= Date.parse(updatedAt),
  );
  return (
    isNewer && game.fields.status === "final" && hasStarted(update) && !hasSameScore(game, update)
  );
}

/** Returns the links and state of `game` with what an update under a duplicate id says of that id. */
export function reviseDuplicateId(
  game: TrackedGame,
  update: ResolvedUpdate,
): Pick<TrackedGame, "sourceLinks" | "state"> {
  const { fields, sourceLinks, state } = game;
  const ownLinks = listSourceLinks(game, update.source);
  const link = ownLinks.find(({ sourceId }) => sourceId === update.sourceId);
  if (!link?.isDuplicate) return { sourceLinks, state };

  // The game belongs to the id that starts it. The other ids may yet be a second game.
  if (!hasStarted(fields) && hasStarted(update)) {
    const links = sourceLinks.map((other) =>
      ownLinks.includes(other) ? { ...other, isDuplicate: other !== link } : other,
    );
    return { sourceLinks: links, state };
  }
  // An import states both rows each time, so rows with different scores are always two games.
  if (fields.status !== "final" || update.source.kind === "import") return { sourceLinks, state };
  const confirmedDuplicateIds = [...new Set(state.confirmedDuplicateIds).add(link.sourceId)];
  return { sourceLinks, state: { ...state, confirmedDuplicateIds } };
}
