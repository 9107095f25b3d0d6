import { groupBy, sortBy } from "es-toolkit";

interface GameIdentity {
  /** The same for all updates of one game. */
  gameKey: string;
  startTime?: string | null;
}

/**
 * Orders games by start time, so that the first game of a doubleheader is matched first. The
 * updates of one game keep their order.
 */
export function sortByStartTime<Update>(
  updates: Update[],
  identifyGame: (update: Update) => GameIdentity,
): Update[] {
  const groups = groupBy(updates, (update) => identifyGame(update).gameKey);
  const getStartMs = ([first]: Update[]) => {
    const startTime = first && identifyGame(first).startTime;
    return startTime ? Date.parse(startTime) : Infinity;
  };
  return sortBy(Object.values(groups), [getStartMs]).flat();
}
