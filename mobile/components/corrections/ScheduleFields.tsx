import { formatLongDate } from "@chalkline/core/format/dates";
import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import { useState } from "react";
import { type Control, useController } from "react-hook-form";

import { TimeInput } from "@/components/corrections/TimeInput";
import { DateSheet } from "@/components/ui/DateSheet";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Toggle } from "@/components/ui/Toggle";

const DEFAULT_START_TIME = "13:00";

const CONFERENCE_OPTIONS = [
  {
    value: "automatic",
    flag: null,
    label: "Automatic",
    hint: "Yes between conference mates, outside the postseason",
  },
  { value: "yes", flag: true, label: "Yes", hint: "Counts in the conference standings" },
  { value: "no", flag: false, label: "No", hint: "Counts only in overall records" },
];

export function ScheduleFields({ control }: { control: Control<GameFormValues> }) {
  const [openSheet, setOpenSheet] = useState<"date" | "conference" | null>(null);
  const { field: date } = useController({ control, name: "date" });
  const { field: time } = useController({ control, name: "time" });
  const { field: neutral } = useController({ control, name: "neutral" });
  const { field: conferenceGame } = useController({ control, name: "conferenceGame" });
  const conferenceOption = CONFERENCE_OPTIONS.find(({ flag }) => flag === conferenceGame.value);
  const closeSheet = () => setOpenSheet(null);

  function selectConferenceOption(selectedValue: string) {
    conferenceGame.onChange(CONFERENCE_OPTIONS.find(({ value }) => value === selectedValue)?.flag);
  }

  return (
    <>
      <SettingsGroup title="When">
        <SettingsRow
          icon="calendar"
          accent="blue"
          label="Date"
          hint={formatLongDate(date.value)}
          onPress={() => setOpenSheet("date")}
        />
        <SettingsRow
          icon="help-circle"
          accent="slate"
          label="Time TBA"
          control={
            <Toggle
              label="Time TBA"
              value={time.value === ""}
              onChange={(isUnknown) => time.onChange(isUnknown ? "" : DEFAULT_START_TIME)}
            />
          }
        />
        {time.value !== "" && (
          <SettingsRow
            icon="time"
            accent="amber"
            label="Start"
            hint="Your time"
            control={<TimeInput label="Start time" value={time.value} onChange={time.onChange} />}
          />
        )}
      </SettingsGroup>
      <SettingsGroup title="How it counts">
        <SettingsRow
          icon="location"
          accent="teal"
          label="Neutral site"
          hint="No home edge in the Power Index"
          control={
            <Toggle label="Neutral site" value={neutral.value} onChange={neutral.onChange} />
          }
        />
        <SettingsRow
          icon="people"
          accent="violet"
          label="Conference game"
          hint={conferenceOption?.label}
          onPress={() => setOpenSheet("conference")}
        />
      </SettingsGroup>
      <DateSheet
        isOpen={openSheet === "date"}
        value={date.value}
        onSelect={date.onChange}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === "conference"}
        title="Conference game"
        options={CONFERENCE_OPTIONS}
        value={conferenceOption?.value}
        onSelect={selectConferenceOption}
        onClose={closeSheet}
      />
    </>
  );
}
