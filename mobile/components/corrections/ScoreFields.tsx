import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import { hasStarted } from "@chalkline/core/games/gameStatus";
import { SIDES } from "@chalkline/core/plays/halfInnings";
import type { Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SIDE_LABELS } from "@/components/corrections/labels";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

const NUMBER_INPUT_PROPS = {
  inputMode: "numeric",
  returnKeyType: "done",
  selectTextOnFocus: true,
} as const;

export function ScoreFields({ teams }: { teams: Record<Side, Team> }) {
  const { control } = useFormContext<GameFormValues>();
  const status = useWatch({ control, name: "status" });
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {SIDES.map((side) => (
          <View key={side} style={styles.column}>
            <TeamMark team={teams[side]} size={48} />
            <Text variant="cardTitle" style={styles.name}>
              {teams[side].short}
            </Text>
            {hasStarted({ status }) ? (
              <FormField
                {...NUMBER_INPUT_PROPS}
                control={control}
                name={`${side}Runs`}
                label={`${SIDE_LABELS[side]} score`}
                maxLength={3}
                containerStyle={styles.field}
                style={styles.runs}
              />
            ) : (
              <Text variant="caption" color="secondary">
                {SIDE_LABELS[side]}
              </Text>
            )}
          </View>
        ))}
      </View>
      {status === "final" && (
        <FormField
          {...NUMBER_INPUT_PROPS}
          control={control}
          name="inning"
          label="Innings played"
          hint="Leave it empty if you don’t know."
          maxLength={2}
          containerStyle={styles.field}
          style={styles.innings}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  columns: { flexDirection: "row", gap: SPACING.gutter },
  column: { flex: 1, alignItems: "center", gap: SPACING.gap },
  name: { flexGrow: 1, textAlign: "center" },
  field: { alignItems: "center" },
  runs: {
    width: 96,
    paddingVertical: SPACING.gap,
    fontSize: 32,
    fontWeight: "800",
    textAlign: "center",
  },
  innings: { width: 72, fontWeight: "700", textAlign: "center" },
});
