import {
  formatCountAndOuts,
  formatGameStatus,
  formatStatusOnDate,
  getSituation,
} from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";
import { StyleSheet } from "react-native";

import { BasesDiamond } from "@/components/game/BasesDiamond";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";

function StartTime({ game }: { game: Game }) {
  return (
    <Text variant="smallLabel" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {formatStatusOnDate(game, useToday())}
    </Text>
  );
}

export function GameCardStatus({ game }: { game: Game }) {
  if (game.status === "scheduled") return <StartTime game={game} />;

  const status = formatGameStatus(game);
  const situation = getSituation(game);
  const caption = formatCountAndOuts(game) || (situation?.bases === null ? "Score only" : "");
  return (
    <>
      <Pill label={status} accent={game.status === "live" ? "live" : "slate"} style={styles.pill} />
      {situation?.bases && <BasesDiamond bases={situation.bases} />}
      {caption !== "" && (
        <Text
          variant="meta"
          color="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.gap, paddingVertical: 5, gap: SPACING.tight },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
});
