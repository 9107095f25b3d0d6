import { formatClockTime } from "@chalkline/core/format/dates";
import { describeGame, formatCountAndOuts } from "@chalkline/core/games/gameStatus";
import { buildScorebug } from "@chalkline/core/games/scorebug";
import { SIDES } from "@chalkline/core/plays/halfInnings";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { BasesDiamond } from "@/components/game/BasesDiamond";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND, SHADOWS, THEMES } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { ThemeContext } from "@/hooks/useTheme";
import { isPinStale } from "@/services/pins/staleness";
import { gameUnpinned, type Pin, selectPins } from "@/slices/pins";

const MIN_WIDTH_FOR_NAMES = 380;
/** Keeps the floating scorebug off the Save button in a form's footer. */
const FOOTER_CLEARANCE = 84;

function ScorebugContent({ pin }: { pin: Pin }) {
  const { game, teams } = pin;
  const nameField = useWindowDimensions().width < MIN_WIDTH_FOR_NAMES ? "abbreviation" : "short";
  const scorebug = buildScorebug(game);
  const isStale = useClock((now) => isPinStale(pin, now));
  const isLive = scorebug.isLive && !isStale;
  const caption = isStale
    ? `As of ${formatClockTime(game.updatedAt)}`
    : (scorebug.statusNote ?? formatCountAndOuts(game));

  return (
    <Touchable
      aria-label={describeGame(game, teams.away.short, teams.home.short)}
      link={buildLink("Game", { gameId: game.id })}
      style={styles.content}
    >
      <View style={styles.teams}>
        {SIDES.map((side) => {
          const color = scorebug.losingSide === side ? "secondary" : "text";
          return (
            <View key={side} style={styles.team}>
              <TeamMark team={teams[side]} size={22} />
              <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.name}>
                {teams[side][nameField]}
              </Text>
              <Text variant="cardTitle" color={color} style={styles.score}>
                {scorebug.scores[side]}
              </Text>
            </View>
          );
        })}
      </View>
      {isLive && game.bases && <BasesDiamond bases={game.bases} width={36} />}
      <View style={styles.status}>
        <Pill label={scorebug.status} accent={isLive ? "live" : "slate"} style={styles.pill} />
        {caption !== "" && (
          <Text variant="meta" color="secondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The pinned game. It floats in a wide window, and docks in a narrow one to cover no control. */
export function PinnedScorebug() {
  const dispatch = useAppDispatch();
  const [pin] = useAppSelector(selectPins);
  const isWideLayout = useIsWideLayout();
  if (!pin) return null;
  return (
    <ThemeContext value={THEMES.dark}>
      <View
        role="region"
        aria-label="Pinned game"
        style={[styles.scorebug, isWideLayout && styles.floating]}
      >
        <ScorebugContent pin={pin} />
        <IconButton
          icon="close"
          label="Unpin"
          size={18}
          color="secondary"
          onPress={() => dispatch(gameUnpinned(pin.game.id))}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  scorebug: { flexDirection: "row", alignItems: "center", backgroundColor: BRAND.navy },
  floating: {
    position: "absolute",
    right: SPACING.section,
    bottom: FOOTER_CLEARANCE,
    width: 380,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: BRAND.navyLight,
    boxShadow: SHADOWS.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
  teams: { flex: 1, gap: 2 },
  team: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
  score: { fontWeight: "800" },
  status: { maxWidth: 110, alignItems: "center", gap: 2 },
  pill: { paddingHorizontal: SPACING.gap, paddingVertical: SPACING.tight },
});
