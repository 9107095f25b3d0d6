import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";

interface PlayerTileProps {
  caption: string;
  captionColor?: ColorName;
  name: string;
  playerId?: string;
  summary?: string;
}

/** A player's name under a caption. Opens the player's page if `playerId` is known. */
export function PlayerTile({
  caption,
  captionColor = "secondary",
  name,
  playerId,
  summary,
}: PlayerTileProps) {
  const navigation = useNavigation();
  const content = (
    <>
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
      <Text
        variant="smallLabel"
        color={playerId === undefined ? "text" : "primary"}
        style={styles.centered}
      >
        {name}
      </Text>
      {summary ? (
        <Text variant="meta" color="secondary" style={styles.centered}>
          {summary}
        </Text>
      ) : null}
    </>
  );
  if (playerId === undefined) return <View style={styles.tile}>{content}</View>;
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
    paddingHorizontal: SPACING.tight,
  },
  centered: { textAlign: "center" },
});
