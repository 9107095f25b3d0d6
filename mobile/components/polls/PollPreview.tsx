import type { PollLine, PollText } from "@chalkline/core/schemas/rankings";
import { skipToken } from "@reduxjs/toolkit/query";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/admin/StatusPill";
import { PollLineRow } from "@/components/polls/PollLineRow";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { type GetTeam, useTeams } from "@/hooks/useTeams";
import { useGetPollPreviewQuery } from "@/slices/adminPolls";

const EXPECTED_TEAM_COUNT = 25;

/** Only a tie for the last rank makes a poll longer than expected. */
function TeamCountPill({ ranks }: { ranks: number[] }) {
  if (ranks.length <= EXPECTED_TEAM_COUNT) {
    const tone = ranks.length === EXPECTED_TEAM_COUNT ? "success" : "warning";
    return <StatusPill tone={tone} label={`${ranks.length} of ${EXPECTED_TEAM_COUNT} teams`} />;
  }
  const lastRank = Math.max(...ranks);
  return ranks.filter((rank) => rank < lastRank).length < EXPECTED_TEAM_COUNT ? (
    <StatusPill tone="success" label={`${ranks.length} teams, with a tie at ${lastRank}`} />
  ) : (
    <StatusPill tone="warning" label={`${ranks.length} teams, not ${EXPECTED_TEAM_COUNT}`} />
  );
}

/** Lines to fix come first, where they are visible while the admin types. */
function PollLineList({ lines, getTeam }: { lines: PollLine[]; getTeam: GetTeam }) {
  const invalidLines = lines.filter((line) => line.status === "invalid");
  const otherLines = lines.filter((line) => line.status !== "invalid");
  const ranks = lines.filter((line) => line.status === "ranked").map((line) => line.rank);
  return (
    <Card isFlush>
      <View style={styles.header} aria-live="polite">
        <Text role="heading" variant="cardTitle" style={styles.title}>
          Preview
        </Text>
        {invalidLines.length > 0 && (
          <StatusPill tone="failure" label={`${invalidLines.length} to fix`} />
        )}
        <TeamCountPill ranks={ranks} />
      </View>
      {[...invalidLines, ...otherLines].map((line) => (
        <Fragment key={line.lineNumber}>
          <Divider />
          <PollLineRow line={line} getTeam={getTeam} />
        </Fragment>
      ))}
    </Card>
  );
}

/** Shows how the server reads each line of `text`. */
export function PollPreview({ sport, text }: PollText) {
  const debouncedText = useDebouncedValue(text);
  const isEmpty = debouncedText.trim() === "";
  const query = useGetPollPreviewQuery(isEmpty ? skipToken : { sport, text: debouncedText });
  const { getTeam } = useTeams(sport);

  if (isEmpty) {
    return (
      <EmptyState
        icon="podium-outline"
        accent="violet"
        title="Nothing to preview yet"
        message="Paste the poll to check every team before you publish."
      />
    );
  }
  // The previous text's preview stays while the next loads, so that typing does not flicker.
  const currentData = query.isError ? undefined : query.data;
  return (
    <QueryContent query={{ ...query, currentData }}>
      {({ lines }) => <PollLineList lines={lines} getTeam={getTeam} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.gap,
    padding: SPACING.medium,
  },
  title: { flexGrow: 1 },
});
