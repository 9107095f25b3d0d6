import type { Game } from "@chalkline/core/schemas/games";
import { View } from "react-native";

import { GameRow } from "@/components/team/GameRow";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface FollowedGameProps {
  game: Game;
  teamId: string;
  getTeam: GetTeam;
  /** A followed player's lines in `game`. */
  playerLines?: string[];
}

export function FollowedGame({ playerLines = [], ...rowProps }: FollowedGameProps) {
  const styles = useStyles();
  return (
    <View style={styles.game}>
      {playerLines.length > 0 && (
        <View style={styles.lines}>
          {playerLines.map((line) => (
            <Text key={line} variant="label" style={styles.line}>
              {line}
            </Text>
          ))}
        </View>
      )}
      <GameRow {...rowProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  game: {
    margin: SPACING.gap,
    marginTop: 0,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  lines: {
    marginHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { fontWeight: "800" },
}));
