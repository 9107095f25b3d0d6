import { formatShortDate } from "@chalkline/core/format/dates";
import type { BracketOpener } from "@chalkline/core/schemas/bracket";
import type { Team } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { TeamSheet } from "@/components/admin/TeamSheet";
import { DateSheet } from "@/components/ui/DateSheet";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { TeamMark } from "@/components/ui/TeamMark";

const TEAM_FIELDS = [
  { field: "awayId", hint: "Visitor", icon: "airplane" },
  { field: "homeId", hint: "Home", icon: "home" },
] as const;

interface OpenerCardProps {
  title: string;
  opener: BracketOpener;
  teams: Team[];
  onChange: (opener: BracketOpener) => void;
}

export function OpenerCard({ title, opener, teams, onChange }: OpenerCardProps) {
  const [editedField, setEditedField] = useState<keyof BracketOpener | null>(null);
  const getSheetProps = (field: keyof BracketOpener) => ({
    onSelect: (value: string) => onChange({ ...opener, [field]: value }),
    onClose: () => setEditedField(null),
  });

  return (
    <>
      <SettingsGroup title={title}>
        {TEAM_FIELDS.map(({ field, hint, icon }) => {
          const team = teams.find(({ id }) => id === opener[field]);
          return (
            <SettingsRow
              key={field}
              icon={icon}
              accent="slate"
              label={team?.name ?? "Choose a team"}
              hint={hint}
              control={team && <TeamMark team={team} size={30} />}
              onPress={() => setEditedField(field)}
            />
          );
        })}
        <SettingsRow
          icon="calendar"
          label={formatShortDate(opener.date)}
          hint="Date"
          onPress={() => setEditedField("date")}
        />
      </SettingsGroup>
      {TEAM_FIELDS.map(
        ({ field, hint }) =>
          editedField === field && (
            <TeamSheet key={field} {...getSheetProps(field)} title={hint} teams={teams} />
          ),
      )}
      <DateSheet {...getSheetProps("date")} isOpen={editedField === "date"} value={opener.date} />
    </>
  );
}
