import DateTimePicker from "@react-native-community/datetimepicker";

import {
  convertDateToTime,
  convertTimeToDate,
  type TimeInputProps,
} from "@/components/corrections/clockTime";
import { useTheme } from "@/hooks/useTheme";

/** iOS's compact time picker. */
export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const { isDark, colors } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={isDark ? "dark" : "light"}
      value={convertTimeToDate(value)}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
    />
  );
}
