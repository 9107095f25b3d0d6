import { formatLongDate } from "@chalkline/core/format/dates";
import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";

import { TimeInput } from "@/components/corrections/TimeInput";
import { DateSheet } from "@/components/ui/DateSheet";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Toggle } from "@/components/ui/Toggle";

const DEFAULT_START_TIME = "13:00";

export function ScheduleFields() {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { control } = useFormContext<GameFormValues>();
  const { field: date } = useController({ control, name: "date" });
  const { field: time } = useController({ control, name: "time" });

  return (
    <>
      <SettingsGroup title="When">
        <SettingsRow
          icon="calendar"
          accent="blue"
          label="Date"
          hint={formatLongDate(date.value)}
          onPress={() => setIsCalendarOpen(true)}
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
      <DateSheet
        isOpen={isCalendarOpen}
        value={date.value}
        onSelect={date.onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
