import type { LeaderCategory } from "@chalkline/core/leaders/leaderStats";
import type { SeasonLine } from "@chalkline/core/schemas/players";
import {
  countHittingStreak,
  type LoggedFinal,
  RECENT_GAME_COUNT,
} from "@chalkline/core/stats/recentForm";
import { formatFigure, getFigure, getPartialGameCount } from "@chalkline/core/stats/seasonFigures";
import { StyleSheet, View } from "react-native";

import { FormChart } from "@/components/player/FormChart";
import { Section } from "@/components/stats/Section";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

const MIN_NOTABLE_STREAK = 3;

/** Null if the rate is unknown. */
function describeForm(line: SeasonLine, category: LeaderCategory): string | null {
  const key = category === "batting" ? "AVG" : "ERA";
  if (getFigure(line, key) === null) return null;
  const rate = formatFigure(line, key);
  const span = line.G === 1 ? "one game" : `the last ${line.G} games`;
  const partialCount = getPartialGameCount(line, key);
  const share = partialCount === undefined ? "" : `${partialCount} of `;
  return `${category === "batting" ? `Hitting ${rate}` : `${rate} ERA`} in ${share}${span}`;
}

interface RecentFormProps {
  /** Newest first. */
  finals: LoggedFinal[];
  /** The sum of the last ten of `finals`, once it has loaded. */
  recentLine: SeasonLine | undefined;
  category: LeaderCategory;
}

export function RecentForm({ finals, recentLine, category }: RecentFormProps) {
  const summary = recentLine && describeForm(recentLine, category);
  const streakLength = category === "batting" ? countHittingStreak(finals) : 0;
  return (
    <Section title="Recent form">
      <Card>
        <View style={styles.summary}>
          {summary ? <Text variant="cardTitle">{summary}</Text> : null}
          {streakLength >= MIN_NOTABLE_STREAK && (
            <Pill label={`${streakLength}-game hitting streak`} icon="flame" accent="amber" />
          )}
        </View>
        <FormChart finals={finals.slice(0, RECENT_GAME_COUNT).reverse()} category={category} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.gap },
});
