import type { Sport } from "@chalkline/core/games/sports";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { describeRosterEntry } from "@/components/search/describeRosterEntry";
import { describePlayerLimit } from "@/components/search/resultLimits";
import { SheetSearchHeader } from "@/components/search/SheetSearchHeader";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { TeamMark } from "@/components/ui/TeamMark";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useTeams } from "@/hooks/useTeams";
import type { QueryState } from "@/slices/api";
import { useGetSearchResultsQuery } from "@/slices/search";
import { getErrorMessage } from "@/utils/apiError";

interface PlayerSheetProps {
  title: string;
  sport: Sport;
  /** A player to leave out of the results. */
  excludedId?: string;
  onSelect: (playerId: string) => void;
  onClose: () => void;
}

function getEmptyMessage({ currentData, isFetching, error }: QueryState): string {
  if (isFetching) return "Searching…";
  if (error) return getErrorMessage(error);
  return currentData ? "No player matches. Try the last name alone." : "Type a player’s name.";
}

export function PlayerSheet({ sport, excludedId, ...sheetProps }: PlayerSheetProps) {
  const [searchText, setSearchText] = useState("");
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useGetSearchResultsQuery(debouncedText ? { q: debouncedText, sport } : skipToken);
  const { getTeam } = useTeams(sport);
  const options = (query.currentData?.players ?? [])
    .filter((player) => player.id !== excludedId)
    .map((player) => ({
      value: player.id,
      label: player.name,
      hint: `${describeRosterEntry(player, getTeam(player.teamId).short)} · ${player.season}`,
      leading: <TeamMark team={getTeam(player.teamId)} />,
    }));

  return (
    <OptionSheet
      {...sheetProps}
      isOpen
      isTall
      header={
        <SheetSearchHeader
          note={query.currentData?.hasMorePlayers ? describePlayerLimit(options.length) : undefined}
          label="Search players"
          maxLength={100}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      options={options}
      value={null}
      emptyMessage={getEmptyMessage(query)}
    />
  );
}
