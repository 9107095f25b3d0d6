import type { Conference } from "@chalkline/core/schemas/teams";
import type { ScoreboardFilter } from "@chalkline/core/games/scoreboard";
import { memo, useState } from "react";

import { ConferenceSheet } from "@/components/scores/sheets";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { useAppDispatch } from "@/hooks/useStore";
import { scoreboardFilterSelected } from "@/slices/preferences";

interface FilterChipsProps {
  filter: ScoreboardFilter;
  conferences: readonly Conference[];
}

export const FilterChips = memo(function FilterChips({ filter, conferences }: FilterChipsProps) {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const selectFilter = (nextFilter: ScoreboardFilter) =>
    dispatch(scoreboardFilterSelected(nextFilter));
  const selectedConference = conferences.find(
    ({ id }) => filter.type === "conference" && id === filter.conferenceId,
  );
  return (
    <>
      <ChipRow>
        <Chip
          label="All"
          isSelected={filter.type === "all"}
          onPress={() => selectFilter({ type: "all" })}
        />
        <Chip
          label="Following"
          isSelected={filter.type === "following"}
          onPress={() => selectFilter({ type: "following" })}
        />
        <Chip
          label={selectedConference?.name ?? "Conference"}
          aria-label={selectedConference && `Conference: ${selectedConference.name}`}
          hasMenu
          isSelected={filter.type === "conference"}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          label="Top 25"
          isSelected={filter.type === "top25"}
          onPress={() => selectFilter({ type: "top25" })}
        />
      </ChipRow>
      <ConferenceSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        conferences={conferences}
        value={selectedConference?.id}
        onSelect={(conferenceId) => selectFilter({ type: "conference", conferenceId })}
      />
    </>
  );
});
