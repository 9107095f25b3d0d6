import type { Sport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { SportToggle } from "@/components/ui/SportToggle";
import { SPACING } from "@/constants/layout";

interface BracketToolbarProps {
  sport: Sport;
  season: number | undefined;
  seasons: number[];
  onSportChange: (sport: Sport) => void;
  onSeasonChange: (season: number) => void;
}

export function BracketToolbar({
  sport,
  season,
  seasons,
  onSportChange,
  onSeasonChange,
}: BracketToolbarProps) {
  return (
    <View style={styles.toolbar}>
      <SportToggle value={sport} onChange={onSportChange} style={styles.toggle} />
      {season !== undefined && (
        <SeasonPicker seasons={seasons} value={season} onSelect={onSeasonChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.gap,
  },
  toggle: { flex: 1, maxWidth: 360 },
});
