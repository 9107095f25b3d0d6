import { SPORTS } from "@chalkline/core/games/sports";
import { useEffect } from "react";

import type { TabScreenProps } from "@/app/routes";
import { useAppDispatch } from "@/hooks/useStore";
import { standingsConferenceSelected } from "@/slices/browsing";
import { sportSelected } from "@/slices/preferences";

/** Moves a link's `conferenceId` into the stored selection, which the pickers then change. */
export function useLinkedConference({ navigation, route }: TabScreenProps<"Standings">): void {
  const dispatch = useAppDispatch();
  const conferenceId = route.params?.conferenceId;
  useEffect(() => {
    const sport = SPORTS.find((name) => conferenceId?.startsWith(`${name}-`));
    if (!conferenceId || !sport) return;
    dispatch(sportSelected(sport));
    dispatch(standingsConferenceSelected({ sport, conferenceId }));
    navigation.setParams({ conferenceId: undefined });
  }, [conferenceId, dispatch, navigation]);
}
