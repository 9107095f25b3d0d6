import { findBoxLine } from "@chalkline/core/stats/boxScore";
import { formatOuts, getSituation } from "@chalkline/core/games/gameStatus";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game } from "@chalkline/core/schemas/games";
import { View } from "react-native";

import { BasesDiamond } from "@/components/game/BasesDiamond";
import { PlayerTile } from "@/components/game/PlayerTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const OUT_NUMBERS = [1, 2, 3];

const MATCHUP_ROLES = [
  { field: "pitcher", type: "pitch", caption: "Pitching" },
  { field: "batter", type: "bat", caption: "At bat" },
] as const;

function Matchup({ detail }: { detail: GameDetail }) {
  const styles = useStyles();
  if (detail.game.batter === null && detail.game.pitcher === null) return null;
  return (
    <View style={[styles.row, styles.matchup]}>
      {MATCHUP_ROLES.map(({ field, type, caption }) => {
        const name = detail.game[field];
        if (name === null) return null;
        const line = findBoxLine(detail.box, type, name);
        return <PlayerTile key={field} caption={caption} name={name} line={line} />;
      })}
    </View>
  );
}

/** Count, bases, outs, pitcher and batter during a half inning, as far as the source reports them. */
export function GameSituation({ game, detail }: { game: Game; detail: GameDetail | undefined }) {
  const styles = useStyles();
  const situation = getSituation(game);
  if (!situation) return null;
  const { count, bases, outs } = situation;
  return (
    <>
      {(count !== null || bases !== null || outs !== null) && (
        <View style={[styles.row, styles.state]}>
          {count !== null && (
            <View style={styles.item}>
              <Text variant="figure">{count}</Text>
              <Text variant="caption" color="secondary">
                Count
              </Text>
            </View>
          )}
          {bases !== null && (
            <View style={styles.item}>
              <BasesDiamond bases={bases} width={72} />
            </View>
          )}
          {outs !== null && (
            <View style={styles.item}>
              <View style={styles.dots}>
                {OUT_NUMBERS.map((outNumber) => (
                  <View
                    key={outNumber}
                    style={[styles.dot, outNumber <= outs && styles.filledDot]}
                  />
                ))}
              </View>
              <Text variant="caption" color="secondary">
                {formatOuts(outs)}
              </Text>
            </View>
          )}
        </View>
      )}
      {detail && <Matchup detail={detail} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { width: "100%", maxWidth: 520, alignSelf: "center", flexDirection: "row" },
  state: { alignItems: "center", paddingVertical: SPACING.medium },
  matchup: { borderTopWidth: 1, borderTopColor: colors.border },
  item: { flex: 1, alignItems: "center", gap: 2 },
  dots: { height: 26, flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, borderColor: colors.outline },
  filledDot: { backgroundColor: BRAND.live, borderColor: BRAND.live },
}));
