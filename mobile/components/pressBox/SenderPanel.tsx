import { StyleSheet, View } from "react-native";

import { describeStatus } from "@/components/pressBox/describeStatus";
import { FanPreview } from "@/components/pressBox/FanPreview";
import { type SenderOptions, useFileSender } from "@/components/pressBox/useFileSender";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** Sends a file for as long as it is mounted, and shows how that is going. */
export function SenderPanel(options: SenderOptions) {
  const status = useFileSender(options);
  const { icon, accent, title, message } = describeStatus(status, options.isTest);
  const borderColor = useTheme().accents[accent].color;
  const summary = status.lastReport?.summary;
  return (
    <>
      <Card role="status" style={[styles.card, { borderColor }]}>
        <IconTile icon={icon} accent={accent} size={48} />
        <View style={styles.texts}>
          <Text variant="section">{title}</Text>
          <Text selectable variant="small" color="secondary">
            {message}
          </Text>
        </View>
      </Card>
      {summary && <FanPreview summary={summary} isTest={options.isTest} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.medium, borderWidth: 1.5 },
  texts: { flex: 1, gap: 2 },
});
