import type { Conference } from "@chalkline/core/schemas/teams";
import { useNavigation } from "@react-navigation/native";

import { useAppDispatch } from "@/hooks/useStore";
import { standingsConferenceSelected } from "@/slices/browsing";
import { sportSelected } from "@/slices/preferences";

/** Returns a function that opens a conference's table, for `season` or else the default one. */
export function useOpenStandings(): (conference: Conference, season?: number) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return ({ id, sport }, season) => {
    dispatch(sportSelected(sport));
    dispatch(standingsConferenceSelected({ sport, conferenceId: id }));
    navigation.navigate("Tabs", { screen: "Standings", params: { season } }, { pop: true });
  };
}
