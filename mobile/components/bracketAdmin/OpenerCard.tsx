import { formatShortDate } from "@chalkline/core/format/dates";
import type { BracketOpener } from "@chalkline/core/schemas/bracket";
import type { Team } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { TeamRow } from "@/components/bracketAdmin/TeamRow";
import { DateSheet } from "@/components/ui/DateSheet";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";

interface OpenerCardProps {
  title: string;
  opener: BracketOpener;
  teams: Team[];
  onChange: (opener: BracketOpener) => void;
}

export function OpenerCard({ title, opener, teams, onChange }: OpenerCardProps) {
  const [isDateOpen, setIsDateOpen] = useState(false);
  return (
    <>
      <SettingsGroup title={title}>
        <TeamRow
          kind="away"
          teams={teams}
          value={opener.awayId}
          onChange={(awayId) => onChange({ ...opener, awayId })}
        />
        <TeamRow
          kind="home"
          teams={teams}
          value={opener.homeId}
          onChange={(homeId) => onChange({ ...opener, homeId })}
        />
        <SettingsRow
          icon="calendar"
          label={formatShortDate(opener.date)}
          hint="Date"
          onPress={() => setIsDateOpen(true)}
        />
      </SettingsGroup>
      <DateSheet
        isOpen={isDateOpen}
        value={opener.date}
        onSelect={(date) => onChange({ ...opener, date })}
        onClose={() => setIsDateOpen(false)}
      />
    </>
  );
}
