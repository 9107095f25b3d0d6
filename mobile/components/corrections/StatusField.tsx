import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import type { GameStatus } from "@chalkline/core/schemas/games";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { STATUS_LABELS } from "@/components/corrections/labels";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export function StatusField({ statuses }: { statuses: readonly GameStatus[] }) {
  const { field } = useController<GameFormValues, "status">({ name: "status" });
  return (
    <View role="group" aria-label="Status" style={styles.chips}>
      <Text role="heading" variant="caption" color="secondary" style={styles.title}>
        Status
      </Text>
      {statuses.map((status) => (
        <Chip
          key={status}
          label={STATUS_LABELS[status]}
          isSelected={status === field.value}
          onPress={() => field.onChange(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { width: "100%", margin: SPACING.tight },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.gap },
});
