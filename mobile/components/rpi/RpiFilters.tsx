import type { Conference } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { Chip, ChipRow } from "@/components/ui/Chip";
import { ConferenceSheet } from "@/components/ui/ConferenceSheet";

/** A view is this value, a conference's id, or undefined for all teams. */
export const CONFERENCES_VIEW = "conferences";

interface RpiFiltersProps {
  conferences: Conference[];
  conference: Conference | undefined;
  isByConference: boolean;
  onSelectView: (view: string | undefined) => void;
}

export function RpiFilters({
  conferences,
  conference,
  isByConference,
  onSelectView,
}: RpiFiltersProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          label="All teams"
          isSelected={!conference && !isByConference}
          onPress={() => onSelectView(undefined)}
        />
        <Chip
          label={conference?.name ?? "Conference"}
          hasMenu
          isSelected={conference !== undefined}
          onPress={() => setIsOpen(true)}
        />
        <Chip
          label="Top conferences"
          isSelected={isByConference}
          onPress={() => onSelectView(CONFERENCES_VIEW)}
        />
      </ChipRow>
      <ConferenceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        conferences={conferences}
        value={conference?.id}
        onSelect={onSelectView}
      />
    </>
  );
}
