import type { Sport } from "@chalkline/core/games/sports";
import type { PostseasonRun } from "@chalkline/core/schemas/tournament";
import { describeFinish } from "@chalkline/core/tournaments/describeFinish";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useGetTeamPostseasonQuery } from "@/slices/tournament";
import { joinDetails } from "@/utils/joinDetails";

interface SeasonFinishProps {
  sport: Sport;
  season?: number;
  teamId: string;
}

function formatRunRecord({ wins, losses }: PostseasonRun): string | null {
  return wins + losses > 0 ? `${wins}-${losses}` : null;
}

function RunPill({ run }: { run: PostseasonRun }) {
  const { event, outcome } = run;
  const hasWon = outcome === "won";
  return (
    <Pill
      label={joinDetails(hasWon ? `Won the ${event}` : event, formatRunRecord(run))}
      accent={hasWon ? "amber" : "slate"}
      style={styles.pill}
    />
  );
}

/** How a team's season ended, with its way there. It renders nothing before the postseason. */
export function SeasonFinish({ sport, season, teamId }: SeasonFinishProps) {
  const query = useGetTeamPostseasonQuery({ teamId, season });
  useDerivedPolling(query);
  const postseason = query.currentData;
  const finish = postseason && describeFinish(postseason, sport);
  if (!finish) return null;

  const lastRun = postseason.runs.at(-1);
  const { stage, outcome, siteId } = lastRun ?? {};
  // The run that the heading names has its record below it, and no pill.
  const namedRun = lastRun && finish.includes(lastRun.event) ? lastRun : null;
  const namedRecord = namedRun && formatRunRecord(namedRun);
  const otherRuns = postseason.runs.filter((run) => run !== namedRun);
  const hasWon = outcome === "won";
  const siteLink = siteId ? buildLink("BracketSite", { siteId }) : undefined;
  return (
    <Card link={siteLink} style={hasWon && stage === "world_series" && styles.champion}>
      <View style={styles.header}>
        <IconTile icon={hasWon ? "trophy" : "flag"} accent={hasWon ? "amber" : "slate"} />
        <View style={styles.labels}>
          <Text variant="caption" color="secondary">
            {postseason.season} postseason
          </Text>
          <Text variant="cardTitle">{finish}</Text>
          {namedRecord !== null && (
            <Text variant="meta" color="secondary">
              {outcome === null ? `${namedRecord} so far` : `Went ${namedRecord}`}
            </Text>
          )}
        </View>
        {siteLink && <Icon name="chevron-forward" size={18} color="secondary" />}
      </View>
      {otherRuns.length > 0 && (
        <View style={styles.runs}>
          {otherRuns.map((run) => (
            <RunPill key={run.stage} run={run} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  champion: { borderWidth: 2, borderColor: BRAND.gold },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  labels: { flex: 1 },
  runs: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: SPACING.tight },
  pill: { maxWidth: "100%" },
});
