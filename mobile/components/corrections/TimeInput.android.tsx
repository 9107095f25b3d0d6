import { formatClockTime } from "@chalkline/core/format/dates";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import {
  convertDateToTime,
  convertTimeToDate,
  type TimeInputProps,
} from "@/components/corrections/clockTime";
import { Button } from "@/components/ui/Button";

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const time = convertTimeToDate(value);
  const timeLabel = formatClockTime(time);

  function openTimeDialog() {
    DateTimePickerAndroid.open({
      mode: "time",
      value: time,
      onValueChange: (_event, date) => onChange(convertDateToTime(date)),
    });
  }
  return (
    <Button
      variant="secondary"
      label={timeLabel}
      aria-label={`${label}, ${timeLabel}`}
      onPress={openTimeDialog}
    />
  );
}
