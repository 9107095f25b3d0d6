import { formatRank } from "@chalkline/core/format/statFormat";
import type { RpiProjection, RpiTeam } from "@chalkline/core/schemas/rpi";
import { View } from "react-native";

import { describeMovement, Movement } from "@/components/rankings/Movement";
import { Section } from "@/components/stats/Section";
import { GameRow } from "@/components/team/GameRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface ProjectionCardProps {
  rating: RpiTeam;
  projection: RpiProjection;
  getTeam: GetTeam;
}

/** A team's next game, and its rank after either result. */
export function ProjectionCard({ rating, projection, getTeam }: ProjectionCardProps) {
  const styles = useStyles();
  const { game, opponentId, opponentRank } = projection;
  const outcomes = [
    { label: "With a win", rank: projection.rankIfWin, prevRank: rating.rank },
    { label: "With a loss", rank: projection.rankIfLoss, prevRank: rating.rank },
  ];
  return (
    <Section title={game.status === "live" ? "Live now" : "Next game"}>
      <Card isFlush>
        <GameRow game={game} teamId={rating.teamId} getTeam={getTeam} />
        <View style={styles.outcomes}>
          {outcomes.map(({ label, ...ranks }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}, number ${ranks.rank}, ${describeMovement(ranks)}`}
              style={styles.outcome}
            >
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <View style={styles.rank}>
                <Text variant="title">{formatRank(ranks.rank)}</Text>
                {ranks.rank !== ranks.prevRank && <Movement {...ranks} />}
              </View>
            </View>
          ))}
        </View>
        <Text variant="meta" color="secondary" style={styles.note}>
          {`${getTeam(opponentId).short} is #${opponentRank} in the RPI. Other teams’ results will move these ranks too.`}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outcomes: { flexDirection: "row", gap: SPACING.gap, paddingHorizontal: SPACING.medium },
  outcome: {
    flex: 1,
    alignItems: "center",
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  rank: { flexDirection: "row", alignItems: "center", gap: 6 },
  note: { padding: SPACING.medium },
}));
