import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import { type GameStatus, gameStatusSchema } from "@chalkline/core/schemas/games";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { STATUS_LABELS } from "@/components/corrections/labels";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

interface StatusFieldProps {
  control: Control<GameFormValues>;
  storedStatus: GameStatus;
}

export function StatusField({ control, storedStatus }: StatusFieldProps) {
  const { field } = useController({ control, name: "status" });
  if (storedStatus === "final") {
    return <Notice message="A final stays final. Its score and details can still be corrected." />;
  }
  const statuses = gameStatusSchema.options.filter(
    (status) => !(storedStatus === "live" && status === "scheduled"),
  );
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
