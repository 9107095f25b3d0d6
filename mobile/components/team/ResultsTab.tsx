import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { summarizeFinals } from "@chalkline/core/games/teamScore";
import { StyleSheet, View } from "react-native";

import { StatFigure } from "@/components/stats/StatFigure";
import { TeamGameList } from "@/components/team/TeamGameList";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";

export function ResultsTab({ detail: { team, results } }: { detail: TeamDetail }) {
  if (results.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        title="No results yet"
        message={`The last 10 games appear here once ${team.short} has played.`}
      />
    );
  }

  const { record, runsScored, runsAllowed } = summarizeFinals(results, team.id);
  return (
    <>
      <Card>
        <View style={styles.figures}>
          <StatFigure label={`Last ${results.length}`} value={formatRecord(record)} />
          <StatFigure label="Runs for" value={String(runsScored)} />
          <StatFigure label="Against" value={String(runsAllowed)} />
        </View>
      </Card>
      <TeamGameList games={results} teamId={team.id} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", justifyContent: "space-around" },
});
