import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { summarizeBoxLine } from "@chalkline/core/stats/lineText";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { PlateAppearances } from "@/components/game/plays/PlateAppearances";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

interface BoxLineSheetProps {
  isOpen: boolean;
  onClose: () => void;
  detail: GameDetail;
  playerId: string;
  lineType: "bat" | "pitch";
}

/** The plate appearances behind one row of the box score. */
export function BoxLineSheet({ isOpen, onClose, detail, playerId, lineType }: BoxLineSheetProps) {
  const line = detail.box.find((other) => other.playerId === playerId && other.type === lineType);
  if (!line) return null;

  const header = (
    <View style={styles.header}>
      <Text variant="label" color="secondary" style={styles.summary}>
        {summarizeBoxLine(line)}
      </Text>
      <Button
        label="Player page"
        icon="person"
        variant="secondary"
        link={buildLink("Player", { playerId })}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={line.name} header={header}>
      <PlateAppearances detail={detail} playerId={playerId} lineType={lineType} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  summary: { flex: 1 },
});
