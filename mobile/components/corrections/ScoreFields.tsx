import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import type { Game } from "@chalkline/core/schemas/games";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";

const SIDES = [
  { side: "away", label: "Visitor" },
  { side: "home", label: "Home" },
] as const;

interface ScoreFieldsProps {
  game: Game;
  control: Control<GameFormValues>;
  hasScore: boolean;
}

export function ScoreFields({ game, control, hasScore }: ScoreFieldsProps) {
  const { getTeam } = useTeams(game.sport, game.season);
  return (
    <Card style={styles.card}>
      {SIDES.map(({ side, label }) => {
        const team = getTeam(game[`${side}Id`]);
        return (
          <View key={side} style={styles.column}>
            <TeamMark team={team} size={48} />
            <Text variant="cardTitle" style={styles.name}>
              {team.short}
            </Text>
            {hasScore ? (
              <FormField
                control={control}
                name={`${side}Runs`}
                label={`${label} score`}
                inputMode="numeric"
                returnKeyType="done"
                maxLength={3}
                selectTextOnFocus
                containerStyle={styles.field}
                style={styles.runs}
              />
            ) : (
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACING.gutter },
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
});
