import type { Conference } from "@chalkline/core/schemas/teams";
import type { ScoreboardFilter } from "@chalkline/core/games/scoreboard";
import { memo, useState } from "react";

import { ConferenceSheet } from "@/components/scores/sheets";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

interface FilterChipsProps {
  filter: ScoreboardFilter;
  conferences: readonly Conference[];
  hasCloseGames: boolean;
  onSelect: (filter: ScoreboardFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  filter,
  conferences,
  hasCloseGames,
  onSelect,
}: FilterChipsProps) {
  const isWideLayout = useIsWideLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const hasCloseChip = hasCloseGames || filter.type === "close";
  const isCompact = hasCloseChip && !isWideLayout;
  const selectedConference = conferences.find(
    ({ id }) => filter.type === "conference" && id === filter.conferenceId,
  );
  return (
    <>
      <ChipRow isCompact={isCompact}>
        <Chip
          label="All"
          isCompact={isCompact}
          isSelected={filter.type === "all"}
          onPress={() => onSelect({ type: "all" })}
        />
        <Chip
          label="Following"
          isCompact={isCompact}
          isSelected={filter.type === "following"}
          onPress={() => onSelect({ type: "following" })}
        />
        <Chip
          label={selectedConference?.name ?? "Conference"}
          aria-label={selectedConference && `Conference: ${selectedConference.name}`}
          hasMenu
          isCompact={isCompact}
          isSelected={filter.type === "conference"}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          label="Top 25"
          isCompact={isCompact}
          isSelected={filter.type === "top25"}
          onPress={() => onSelect({ type: "top25" })}
        />
        {hasCloseChip && (
          <Chip
            label="Close"
            aria-label="Close games"
            isHighlighted
            isCompact={isCompact}
            isSelected={filter.type === "close"}
            onPress={() => onSelect({ type: "close" })}
          />
        )}
      </ChipRow>
      <ConferenceSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        conferences={conferences}
        value={selectedConference?.id}
        onSelect={(conferenceId) => onSelect({ type: "conference", conferenceId })}
      />
    </>
  );
});
