import type { Conference } from "@chalkline/core/schemas/teams";
import type { ScoreboardFilter } from "@chalkline/core/games/scoreboard";
import { type ComponentProps, memo, useState } from "react";

import { ConferenceSheet } from "@/components/scores/sheets";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

interface FilterChipsProps {
  filter: ScoreboardFilter;
  conferences: readonly Conference[];
  hasCloseGames: boolean;
  onSelect: (filter: ScoreboardFilter) => void;
}

interface FilterChipProps extends Omit<ComponentProps<typeof Chip>, "onPress"> {
  type: Exclude<ScoreboardFilter["type"], "conference">;
  onSelect: FilterChipsProps["onSelect"];
}

const FilterChip = memo(function FilterChip({ type, onSelect, ...props }: FilterChipProps) {
  return <Chip {...props} onPress={() => onSelect({ type })} />;
});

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
  const getChipProps = (type: FilterChipProps["type"]) => ({
    type,
    isCompact,
    isSelected: filter.type === type,
    onSelect,
  });
  return (
    <>
      <ChipRow isCompact={isCompact}>
        <FilterChip label="All" {...getChipProps("all")} />
        <FilterChip label="Following" {...getChipProps("following")} />
        <Chip
          label={selectedConference?.name ?? "Conference"}
          aria-label={selectedConference && `Conference: ${selectedConference.name}`}
          hasMenu
          isCompact={isCompact}
          isSelected={filter.type === "conference"}
          onPress={() => setIsSheetOpen(true)}
        />
        <FilterChip label="Top 25" {...getChipProps("top25")} />
        {hasCloseChip && (
          <FilterChip
            label="Close"
            aria-label="Close games"
            isHighlighted
            {...getChipProps("close")}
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
