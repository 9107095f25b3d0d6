import { formatRelativeDate } from "@chalkline/core/format/dates";
import { describeGame, formatGameStatus, hasStarted } from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { SPORT_LABELS } from "@chalkline/core/games/sports";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { StatusPill } from "@/components/admin/StatusPill";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

const BADGES = {
  overridden: { tone: "edited", label: "Held" },
  voided: { tone: "failure", label: "Voided" },
} as const;

interface AdminGameCardProps {
  game: Game;
  badge?: keyof typeof BADGES;
  /** Follows the sport and date in the card's first line. */
  note?: string;
  isPressable?: boolean;
  /** Shown under the teams. */
  children?: ReactNode;
}

function TeamLine({ team, runs }: { team: Team; runs: number | null }) {
  return (
    <View style={styles.row}>
      <TeamMark team={team} size={24} />
      <Text variant="label" style={styles.fill}>
        {team.short}
      </Text>
      <Text variant="cardTitle" style={styles.runs}>
        {runs}
      </Text>
    </View>
  );
}

/** A compact game that opens its correction form. */
export function AdminGameCard({
  game,
  badge,
  note,
  isPressable = true,
  children,
}: AdminGameCardProps) {
  const today = useToday();
  const { getTeam } = useTeams(game.sport, game.season);
  const away = getTeam(game.awayId);
  const home = getTeam(game.homeId);
  const details = joinDetails(
    SPORT_LABELS[game.sport],
    formatRelativeDate(game.date, today),
    game.gameNumber > 1 && `Game ${game.gameNumber}`,
    note,
  );
  const summary = describeGame(game, away.short, home.short);
  const linkProps = {
    "aria-label": joinDetails(summary, details, badge && BADGES[badge].label),
    link: buildLink("AdminGame", { gameId: game.id }),
  };

  return (
    <Card {...(isPressable && linkProps)} style={styles.card}>
      <View style={styles.row}>
        <Pill label={formatGameStatus(game)} accent={game.status === "live" ? "live" : "slate"} />
        {badge && <StatusPill {...BADGES[badge]} />}
        <Text variant="meta" color="secondary" style={styles.fill}>
          {details}
        </Text>
        {isPressable && <Icon name="chevron-forward" size={18} color="secondary" />}
      </View>
      <TeamLine team={away} runs={hasStarted(game) ? game.awayRuns : null} />
      <TeamLine team={home} runs={hasStarted(game) ? game.homeRuns : null} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium, borderRadius: RADII.control },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  fill: { flex: 1 },
  runs: { marginRight: SPACING.tight },
});
