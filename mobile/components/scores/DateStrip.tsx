import { addDays, formatLongDate, formatMonthDay } from "@chalkline/core/format/dates";
import dayjs from "dayjs";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII } from "@/constants/layout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { createThemedStyles } from "@/hooks/useTheme";
import { getSelectedProps } from "@/utils/selectedProps";

const DAY_WIDTH = 60;
const DAY_HEIGHT = 50;
const DAYS_EACH_SIDE = 14;
const MAX_FONT_SCALE = 1.15;

/** The strip is rebuilt around a selected date that is further than this from its middle. */
const MAX_DAYS_FROM_MIDDLE = 7;

interface DateStripProps {
  date: string;
  today: string;
  gameDates: readonly string[];
  onSelect: (date: string) => void;
}

export function DateStrip({ date, today, gameDates, onSelect }: DateStripProps) {
  const styles = useStyles();
  const prefersReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [middleDate, setMiddleDate] = useState(date);
  const dayOffset = dayjs(date).diff(middleDate, "day");
  if (Math.abs(dayOffset) > MAX_DAYS_FROM_MIDDLE) setMiddleDate(date);

  const offset = (DAYS_EACH_SIDE + dayOffset + 0.5) * DAY_WIDTH - width / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: dayOffset !== 0 && !prefersReducedMotion });
  }, [middleDate, dayOffset, offset, prefersReducedMotion]);

  function renderDay(day: string) {
    const isSelected = day === date;
    const weekdayColor = day === today ? "primary" : "secondary";
    const weekday = day === today ? "Today" : dayjs(day).format("ddd");
    return (
      <Touchable
        key={day}
        {...getSelectedProps(isSelected)}
        aria-label={`${weekday}, ${formatLongDate(day)}`}
        // A keyboard steps from day to day instead of through the whole strip.
        tabIndex={Math.abs(dayjs(day).diff(date, "day")) <= 1 ? 0 : -1}
        hasHaptic
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text
          variant="caption"
          color={isSelected ? "onPrimary" : weekdayColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {weekday}
        </Text>
        <Text
          variant="smallLabel"
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatMonthDay(day)}
        </Text>
        {gameDates.includes(day) && <View style={styles.dot} />}
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
      style={styles.strip}
    >
      {width > 0 &&
        Array.from({ length: 2 * DAYS_EACH_SIDE + 1 }, (_, index) =>
          renderDay(addDays(middleDate, index - DAYS_EACH_SIDE)),
        )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { height: DAY_HEIGHT },
  day: {
    width: DAY_WIDTH,
    height: DAY_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    outlineOffset: -2,
  },
  selectedDay: { backgroundColor: colors.primary },
  dot: {
    position: "absolute",
    bottom: 2,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
