import { formatOuts } from "@chalkline/core/games/gameStatus";
import { parsePitches } from "@chalkline/core/plays/pitches";
import type { Play } from "@chalkline/core/schemas/plays";
import { memo } from "react";
import { View } from "react-native";

import { BasesDiamond } from "@/components/game/BasesDiamond";
import { OutDots } from "@/components/game/OutDots";
import { PitchDots } from "@/components/game/plays/PitchDots";
import { ResultBadge } from "@/components/game/plays/ResultBadge";
import { LinkedNames } from "@/components/recap/LinkedNames";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { formatQuantity } from "@/utils/formatQuantity";

function StateAfter({ play: { basesAfter, outsAfter } }: { play: Play }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {basesAfter && <BasesDiamond bases={basesAfter} width={30} />}
      {outsAfter !== null && (
        <View accessible role="img" aria-label={formatOuts(outsAfter) ?? undefined}>
          <OutDots outs={outsAfter} size={7} color={colors.secondary} />
        </View>
      )}
    </View>
  );
}

/** The labels are strings, so that a row renders again only when its own play changes. */
interface PlayRowProps {
  play: Play;
  caption?: string;
  /** The score after the play. It is shown if a run scored. */
  scoreLabel?: string;
  swingLabel?: string;
}

export const PlayRow = memo(function PlayRow({
  play,
  caption,
  scoreLabel,
  swingLabel,
}: PlayRowProps) {
  const styles = useStyles();
  const { runsScored } = play;
  const pitches = parsePitches(play.pitchSequence);
  return (
    <View testID="play" style={styles.row}>
      <ResultBadge badge={play.badge} />
      <View style={styles.body}>
        {caption !== undefined && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
        <Text style={styles.sentence}>
          <LinkedNames spans={play.description} />
        </Text>
        {(pitches.length > 0 || runsScored > 0 || swingLabel !== undefined) && (
          <View style={styles.details}>
            {pitches.length > 0 && <PitchDots pitches={pitches} size={9} />}
            {runsScored > 0 && (
              <View style={styles.runs}>
                <Text variant="caption" style={styles.runsText}>
                  {formatQuantity(runsScored, "run")}
                </Text>
                {scoreLabel !== undefined && <Text variant="caption">{scoreLabel}</Text>}
              </View>
            )}
            {swingLabel !== undefined && (
              <Text variant="meta" color="secondary">
                {swingLabel}
              </Text>
            )}
          </View>
        )}
      </View>
      <StateAfter play={play} />
    </View>
  );
});

const useStyles = createThemedStyles(({ accents }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 10, paddingVertical: 10 },
  body: { flex: 1, minHeight: 36, justifyContent: "center", gap: SPACING.tight },
  sentence: { fontSize: 14, lineHeight: 20 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.gap,
    rowGap: SPACING.tight,
  },
  runs: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: accents.green.tint,
  },
  runsText: { color: accents.green.color },
  state: { alignItems: "center", gap: 3, paddingTop: 2 },
}));
