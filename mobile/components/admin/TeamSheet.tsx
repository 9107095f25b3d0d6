import type { Team } from "@chalkline/core/schemas/teams";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { searchTeams } from "@chalkline/core/search/teamSearch";
import { useState } from "react";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { SearchField } from "@/components/ui/SearchField";
import { TeamMark } from "@/components/ui/TeamMark";

const MAX_OPTION_COUNT = 40;

interface TeamSheetProps {
  title: string;
  teams: Team[];
  onSelect: (teamId: string) => void;
  onClose: () => void;
}

/** A sheet that searches `teams` and picks one. It is open for as long as it is mounted. */
export function TeamSheet({ teams, ...sheetProps }: TeamSheetProps) {
  const [searchText, setSearchText] = useState("");
  const candidates = teams.map((team) => ({ ...team, aliases: [] }));
  const options = searchTeams(candidates, buildSearchKey(searchText))
    .slice(0, MAX_OPTION_COUNT)
    .map((team) => ({
      value: team.id,
      label: team.name,
      hint: team.divisionOne ? (team.nickname ?? undefined) : "Outside Division I",
      leading: <TeamMark team={team} />,
    }));
  return (
    <OptionSheet
      {...sheetProps}
      isOpen
      isTall
      header={<SearchField label="Search teams" value={searchText} onChangeText={setSearchText} />}
      options={options}
      value={null}
      emptyMessage="No team matches. Try part of the school’s name."
    />
  );
}
