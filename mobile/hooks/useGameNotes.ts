import { formatUpdateTime } from "@chalkline/core/format/dates";
import { getStatusNote } from "@chalkline/core/games/gameStatus";
import { isLiveGameStale } from "@chalkline/core/games/polling";
import type { Game } from "@chalkline/core/schemas/games";

import { useClock } from "@/hooks/useClock";
import { joinDetails } from "@/utils/joinDetails";

/** What the status leaves out, such as "Game 2 · Rain delay · Last updated 3:05 PM". May be empty. */
export function useGameNotes(game: Game, isDoubleheader: boolean): string {
  const staleNote = useClock(
    (now) => isLiveGameStale(game, now) && `Last updated ${formatUpdateTime(game.updatedAt, now)}`,
  );
  const isTie =
    game.status === "final" && game.homeRuns !== null && game.homeRuns === game.awayRuns;
  return joinDetails(
    isDoubleheader && `Game ${game.gameNumber}`,
    isTie && "Tie",
    getStatusNote(game),
    staleNote,
  );
}
