import type { Team } from "@chalkline/core/schemas/teams";
import type { Site } from "@chalkline/core/schemas/tournament";
import { countSiteRecord, findSeed } from "@chalkline/core/tournaments/progress";
import { StyleSheet, View } from "react-native";

import { SeedPrefix } from "@/components/bracket/SeedPrefix";
import { FollowedMarker } from "@/components/stats/FollowedMarker";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/hooks/useTheme";

export function describeSiteTeam(site: Site, team: Team): string {
  const { wins, losses } = countSiteRecord(site, team.id);
  return `${team.short} ${wins}-${losses}${site.eliminatedIds.includes(team.id) ? " eliminated" : ""}`;
}

export function SiteTeamRow({ site, team }: { site: Site; team: Team }) {
  const { wins, losses } = countSiteRecord(site, team.id);
  const isEliminated = site.eliminatedIds.includes(team.id);
  const activeColor = site.winnerId === team.id ? "win" : "text";
  const color = isEliminated ? "secondary" : activeColor;
  const { colors } = useTheme();
  const dimmedLook = { logoUrl: null, primaryColor: colors.inset, secondaryColor: colors.border };
  return (
    <View style={styles.row}>
      <TeamMark team={isEliminated ? { ...team, ...dimmedLook } : team} size={22} />
      <Text variant={isEliminated ? "small" : "smallLabel"} color={color} style={styles.name}>
        <SeedPrefix seed={findSeed(site, team.id)} />
        {team.short}
        <FollowedMarker teamId={team.id} />
      </Text>
      {wins + losses > 0 && <Text variant="meta" color={color}>{`${wins}-${losses}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
});
