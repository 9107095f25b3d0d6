import { summarizeBoxLine } from "@chalkline/core/stats/lineText";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { StyleSheet } from "react-native";

import { PlayerTarget } from "@/components/game/PlayerTarget";
import { BadgedName } from "@/components/ui/BadgedName";
import { Text } from "@/components/ui/Text";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";

interface PlayerTileProps {
  caption: string;
  captionColor?: ColorName;
  name: string;
  line: GameDetail["box"][number] | undefined;
}

/** A player's name under a caption. Opens the player's page if `line` is a known player's. */
export function PlayerTile({ caption, captionColor = "secondary", name, line }: PlayerTileProps) {
  const playerId = line?.playerId;
  // A no-break space keeps each figure on the same line as its label.
  const summary = line && summarizeBoxLine(line).replace(/(\d) /g, "$1\u00A0");
  return (
    <PlayerTarget playerId={playerId} style={styles.tile}>
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
      <BadgedName
        variant="smallLabel"
        color={playerId ? "primary" : "text"}
        badge={line?.verified && <VerifiedCheck size={14} />}
        style={styles.centered}
      >
        {name}
      </BadgedName>
      {summary ? (
        <Text variant="meta" color="secondary" style={styles.centered}>
          {summary}
        </Text>
      ) : null}
    </PlayerTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.medium,
    paddingHorizontal: SPACING.tight,
  },
  centered: { textAlign: "center" },
});
