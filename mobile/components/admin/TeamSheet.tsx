import type { Team } from "@chalkline/core/schemas/teams";
import { searchTeams } from "@chalkline/core/search/teamSearch";
import { useState } from "react";

import { describeTeamLimit } from "@/components/search/resultLimits";
import { SheetSearchHeader } from "@/components/search/SheetSearchHeader";
import { OptionSheet } from "@/components/ui/OptionSheet";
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
  const matches = searchTeams(teams, searchText);
  const options = matches.slice(0, MAX_OPTION_COUNT).map((team) => ({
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
      header={
        <SheetSearchHeader
          note={matches.length > options.length ? describeTeamLimit(options.length) : undefined}
          label="Search teams"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      options={options}
      value={null}
      emptyMessage="No team matches. Try part of the school’s name."
    />
  );
}
