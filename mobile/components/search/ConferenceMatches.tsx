import { SPORT_LABELS } from "@chalkline/core/games/sports";
import type { Conference } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { buildStandingsLink } from "@/app/screenLink";
import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { SettingsRow } from "@/components/ui/SettingsRow";

const COLLAPSED_ROW_COUNT = 2;

/** Conferences that match a search. Each opens its standings. */
export function ConferenceMatches({ conferences }: { conferences: Conference[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (conferences.length === 0) return null;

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
            link={buildStandingsLink(conference.id)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
