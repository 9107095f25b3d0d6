import { SPORT_LABELS } from "@chalkline/core/games/sports";
import type { Conference } from "@chalkline/core/schemas/teams";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useAppDispatch } from "@/hooks/useStore";
import { standingsConferenceSelected } from "@/slices/browsing";
import { sportSelected } from "@/slices/preferences";

const COLLAPSED_ROW_COUNT = 2;

/** Conferences that match a search. Each opens its standings. */
export function ConferenceMatches({ conferences }: { conferences: Conference[] }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (conferences.length === 0) return null;

  function openStandings({ id, sport }: Conference) {
    dispatch(sportSelected(sport));
    dispatch(standingsConferenceSelected({ sport, conferenceId: id }));
    navigation.navigate("Tabs", { screen: "Standings" }, { pop: true });
  }

  const shown = isExpanded ? conferences : conferences.slice(0, COLLAPSED_ROW_COUNT);
  const showAll = { label: `Show all ${conferences.length}`, onPress: () => setIsExpanded(true) };
  return (
    <Section title="Conferences" action={shown.length < conferences.length ? showAll : undefined}>
      <RowCard>
        {shown.map((conference) => (
          <SettingsRow
            key={conference.id}
            icon="list"
            accent="amber"
            label={conference.name}
            hint={`${SPORT_LABELS[conference.sport]} standings`}
            onPress={() => openStandings(conference)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
