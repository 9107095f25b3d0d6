import { summarizeBoxLine } from "@chalkline/core/stats/boxScore";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { BadgedName } from "@/components/ui/BadgedName";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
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
  const navigation = useNavigation();
  const playerId = line?.playerId;
  const summary = line && summarizeBoxLine(line);
  const content = (
    <>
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
    </>
  );
  if (!playerId) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable onPress={() => navigation.navigate("Player", { playerId })} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.medium,
    paddingHorizontal: SPACING.gap,
  },
  centered: { textAlign: "center" },
});
