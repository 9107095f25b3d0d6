import type { Sport } from "@chalkline/core/games/sports";
import { memo, useState } from "react";
import { View } from "react-native";

import { DateStrip } from "@/components/scores/DateStrip";
import { DateSheet } from "@/components/scores/sheets";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { useGetGameDatesQuery } from "@/slices/games";

interface DateSelectorProps {
  sport: Sport;
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

export const DateSelector = memo(function DateSelector({
  sport,
  date,
  today,
  onSelect,
}: DateSelectorProps) {
  const styles = useStyles();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const closeCalendar = () => setIsCalendarOpen(false);
  const gameDates = useGetGameDatesQuery(sport).currentData?.dates ?? [];
  return (
    <View style={styles.row}>
      <DateStrip date={date} today={today} gameDates={gameDates} onSelect={onSelect} />
      <View style={styles.buttons}>
        {date !== today && (
          <Button
            label="Today"
            aria-label="Back to today"
            variant="text"
            onPress={() => onSelect(today)}
            style={styles.today}
          />
        )}
        <IconButton
          icon="calendar-outline"
          label="Pick a date"
          size={20}
          color="primary"
          onPress={() => setIsCalendarOpen(true)}
        />
      </View>
      <DateSheet
        isOpen={isCalendarOpen}
        onClose={closeCalendar}
        value={date}
        gameDates={gameDates}
        onSelect={onSelect}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  buttons: {
    flexDirection: "row",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  today: { paddingLeft: SPACING.medium, paddingRight: 0 },
}));
