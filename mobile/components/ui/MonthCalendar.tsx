import { formatLongDate } from "@chalkline/core/format/dates";
import dayjs, { type Dayjs } from "dayjs";
import { useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { getSelectedProps } from "@/utils/selectedProps";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

/** Always six, so that the controls stay in position from month to month. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface MonthCalendarProps {
  value: string;
  today: string;
  onSelect: (date: string) => void;
  gameDates?: readonly string[];
}

export function MonthCalendar({ value, today, onSelect, gameDates = [] }: MonthCalendarProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => dayjs(value).startOf("month"));
  const gridStart = month.startOf("week");

  function renderDay(day: Dayjs) {
    const date = day.format("YYYY-MM-DD");
    if (!day.isSame(month, "month")) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    const hasGames = gameDates.includes(date);
    return (
      <Touchable
        key={date}
        {...getSelectedProps(isSelected)}
        aria-label={hasGames ? `${formatLongDate(date)}, has games` : formatLongDate(date)}
        hasHaptic
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant="label"
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {day.date()}
        </Text>
        {hasGames && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="play-back"
          label="Previous year"
          size={16}
          color="secondary"
          onPress={() => setMonth(month.add(-1, "year"))}
        />
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(month.add(-1, "month"))}
        />
        <Text variant="label" aria-live="polite" style={styles.heading}>
          {month.format("MMMM YYYY")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(month.add(1, "month"))}
        />
        <IconButton
          icon="play-forward"
          label="Next year"
          size={16}
          color="secondary"
          onPress={() => setMonth(month.add(1, "year"))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" color="secondary" style={styles.heading}>
            {weekday}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {WEEKDAYS.map((_weekday, dayIndex) =>
            renderDay(gridStart.add(weekIndex * 7 + dayIndex, "day")),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  calendar: { marginHorizontal: -10 },
  row: { flexDirection: "row", alignItems: "center" },
  heading: { flex: 1, paddingVertical: SPACING.gap, textAlign: "center" },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  today: { backgroundColor: accents.primary.tint },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: "absolute",
    bottom: 6,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
