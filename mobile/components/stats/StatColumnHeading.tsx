import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

export interface TableSort {
  /** The label of the column by which the rows are sorted. */
  label: string;
  isAscending: boolean;
  onSelect: (label: string) => void;
}

interface StatColumnHeadingProps {
  label: string;
  sort: TableSort | undefined;
  style: StyleProp<ViewStyle>;
}

export function StatColumnHeading({ label, sort, style }: StatColumnHeadingProps) {
  const isSorted = sort?.label === label;
  const text = (
    <Text variant="caption" color={isSorted ? "primary" : "secondary"} numberOfLines={1}>
      {label}
    </Text>
  );
  if (!sort) return <View style={[styles.heading, style]}>{text}</View>;

  const direction = sort.isAscending ? "lowest first" : "highest first";
  return (
    <Touchable
      aria-label={isSorted ? `Sorted by ${label}, ${direction}` : `Sort by ${label}`}
      hasHaptic
      onPress={() => sort.onSelect(label)}
      style={[styles.heading, style]}
    >
      {text}
      {isSorted && (
        <Icon
          name={sort.isAscending ? "caret-up" : "caret-down"}
          size={10}
          color="primary"
          style={styles.arrow}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  arrow: { position: "absolute", bottom: 3 },
});
