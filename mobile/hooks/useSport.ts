import type { Sport } from "@chalkline/core/games/sports";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { sportSelected } from "@/slices/preferences";

/** The sport that all tabs show, and its setter. */
export function useSport(): [Sport, (sport: Sport) => void] {
  const dispatch = useAppDispatch();
  const sport = useAppSelector((state) => state.preferences.sport);
  return [sport, (nextSport) => dispatch(sportSelected(nextSport))];
}
