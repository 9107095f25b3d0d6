import type { StatDefinition } from "@chalkline/core/stats/glossary";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles } from "@/hooks/useTheme";

function describeStat({ name, description }: StatDefinition): string {
  return description ? `${name}. ${description}` : name;
}

export function StatDefinitionText({ definition }: { definition: StatDefinition }) {
  return (
    <Text variant="small">
      <Text variant="smallLabel">{definition.label}</Text> {describeStat(definition)}
    </Text>
  );
}

interface StatKeyProps {
  definitions: StatDefinition[];
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains abbreviations. It is inline, and so works inside a sheet, where no modal may open. */
export function StatKey({ definitions, onClose, style }: StatKeyProps) {
  const styles = useStyles();
  useAnnouncement(definitions.map((stat) => `${stat.label}: ${describeStat(stat)}`).join(", "));
  const renderEntries = (hasDescription: boolean) =>
    definitions
      .filter(({ description }) => (description !== undefined) === hasDescription)
      .map((definition) => (
        <View key={definition.label} style={hasDescription ? styles.longEntry : styles.shortEntry}>
          <StatDefinitionText definition={definition} />
        </View>
      ));
  return (
    <Touchable
      accessibilityHint="Closes the explanation"
      onPress={onClose}
      style={[styles.key, style]}
    >
      <View style={styles.entries}>
        {renderEntries(false)}
        {renderEntries(true)}
      </View>
      <Icon name="close" size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  key: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    gap: SPACING.tight,
    padding: SPACING.medium,
    backgroundColor: accents.primary.tint,
  },
  entries: { flex: 1, flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.tight },
  shortEntry: { minWidth: "50%", maxWidth: "100%", paddingRight: SPACING.gap },
  longEntry: { width: "100%" },
}));
