import type { Sport } from "@chalkline/core/games/sports";
import {
  getLeaderLabel,
  LEADER_STATS,
  type LeaderStat,
  parseLeaderStat,
} from "@chalkline/core/leaders/leaderStats";
import { findStatDefinition } from "@chalkline/core/stats/glossary";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getLeaderStatName } from "@/components/leaders/leaderText";
import { Icon } from "@/components/ui/Icon";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { joinDetails } from "@/utils/joinDetails";

interface LeaderStatPickerProps {
  sport: Sport;
  value: LeaderStat;
  onSelect: (stat: LeaderStat) => void;
}

/** Names and explains a stat, and opens a sheet of the others. */
export function LeaderStatPicker({ sport, value, onSelect }: LeaderStatPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const definition = findStatDefinition(
    getLeaderLabel(value, sport),
    parseLeaderStat(value).category,
  );
  const options = LEADER_STATS.map((stat) => ({
    value: stat,
    label: getLeaderStatName(stat, sport),
    hint: joinDetails(getLeaderLabel(stat, sport), parseLeaderStat(stat).category),
  }));
  return (
    <View>
      <Touchable
        accessibilityHint="Lists the other stats"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="section" style={styles.name}>
          {getLeaderStatName(value, sport)}
        </Text>
        <Icon name="chevron-down" color="primary" />
      </Touchable>
      {definition?.description !== undefined && (
        <Text variant="small" color="secondary" style={styles.description}>
          {definition.description}
        </Text>
      )}
      <OptionSheet
        title="Stat"
        isTall
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.gap,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
  },
  description: { marginTop: -SPACING.tight, marginBottom: SPACING.tight },
  name: { flexShrink: 1 },
});
