import type { Sport } from "@chalkline/core/sports";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { OptionSheet } from "@/components/ui/OptionSheet";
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [...new Set(season ? [season, ...seasons] : seasons)]
    .sort((first, second) => second - first)
    .map((value) => ({ value, label: String(value) }));
  return (
    <View style={styles.toolbar}>
      <SportToggle value={sport} onChange={onSportChange} style={styles.toggle} />
      {season !== undefined && (
        <Chip
          label={String(season)}
          aria-label={`Season, ${season}`}
          hasMenu
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        title="Season"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={options}
        value={season}
        onSelect={onSeasonChange}
      />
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
