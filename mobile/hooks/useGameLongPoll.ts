import { isLiveOrDue, type PolledGame } from "@chalkline/core/games/polling";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useClock } from "@/hooks/useClock";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsForeground, selectIsOnline } from "@/slices/device";
import { runGameLongPoll } from "@/slices/gameLongPoll";

/** Brings each change to the cached detail of `gameId` at once, while `game` is live or due and on screen. */
export function useGameLongPoll(gameId: string, game: PolledGame | undefined): void {
  const dispatch = useAppDispatch();
  const canPoll = useAppSelector((state) => selectIsForeground(state) && selectIsOnline(state));
  const isActive = useClock((now) => game !== undefined && isLiveOrDue(game, now));

  useFocusEffect(
    useCallback(() => {
      if (!canPoll || !isActive) return;
      const controller = new AbortController();
      void dispatch(runGameLongPoll(gameId, controller.signal));
      return () => controller.abort();
    }, [canPoll, isActive, dispatch, gameId]),
  );
}
