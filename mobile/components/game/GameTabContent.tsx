import type { GameDetail } from "@chalkline/core/schemas/games";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { GameTab } from "@/app/routes";
import { BoxTab } from "@/components/game/BoxTab";
import { PlaysTab } from "@/components/game/PlaysTab";
import { RecapTab } from "@/components/recap/RecapTab";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";

interface GameTabContentProps {
  tab: GameTab;
  detail: GameDetail;
  teams: GameTeams;
}

export const GameTabContent = memo(function GameTabContent({
  tab,
  detail,
  teams,
}: GameTabContentProps) {
  if (tab === "box") return <BoxTab detail={detail} teams={teams} />;
  return (
    <View style={styles.textColumn}>
      {tab === "plays" ? <PlaysTab detail={detail} teams={teams} /> : <RecapTab detail={detail} />}
    </View>
  );
});

const styles = StyleSheet.create({
  textColumn: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.regular,
    alignSelf: "center",
    gap: SPACING.gutter,
  },
});
