import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";

/** The pinned cell of a `StatTable` row. */
export function TwoLineName({ name, details }: { name: string; details: string }) {
  return (
    <View style={styles.cell}>
      <Text variant="smallLabel" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="meta" color="secondary" numberOfLines={1}>
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
