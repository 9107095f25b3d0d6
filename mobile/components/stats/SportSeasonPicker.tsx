import type { Sport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { SportToggle } from "@/components/ui/SportToggle";
import { SPACING } from "@/constants/layout";

interface SportSeasonPickerProps {
  sport: Sport;
  season: number | undefined;
  seasons: number[];
  onSportChange: (sport: Sport) => void;
  onSeasonChange: (season: number) => void;
}

export function SportSeasonPicker({
  sport,
  season,
  seasons,
  onSportChange,
  onSeasonChange,
}: SportSeasonPickerProps) {
  return (
    <View style={styles.row}>
      <SportToggle value={sport} onChange={onSportChange} style={styles.toggle} />
      {season !== undefined && (
        <SeasonPicker seasons={seasons} value={season} onSelect={onSeasonChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  toggle: { flex: 1 },
});
