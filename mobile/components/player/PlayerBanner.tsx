import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import type { Player } from "@chalkline/core/schemas/players";
import { View } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { buildLink } from "@/app/screenLink";
import { FollowButton } from "@/components/follows/FollowButton";
import { FieldLines } from "@/components/stats/FieldLines";
import { BadgedName } from "@/components/ui/BadgedName";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { addOpacity } from "@/utils/color";
import { joinDetails } from "@/utils/joinDetails";
import { buildRoundel } from "@/utils/roundel";

/** The front of a trading card, in the team's colours. */
export function PlayerBanner({ player, compareLink }: { player: Player; compareLink: ScreenLink }) {
  const styles = useStyles();
  const { id, teamId, name, number, position, classYear, verified } = player;
  const team = useTeams(getTeamSport(teamId)).getTeam(teamId);
  const { backgroundColor, textColor: color } = buildRoundel(team);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <FieldLines color={color} />
      <View style={[styles.frame, { borderColor: addOpacity(color, 0.45) }]}>
        <View style={styles.top}>
          <Touchable link={buildLink("Team", { teamId })} style={styles.team}>
            <TeamMark team={team} size={44} />
            <Text variant="label" style={[styles.teamName, { color }]}>
              {team.name}
            </Text>
            <Icon name="chevron-forward" size={16} style={{ color }} />
          </Touchable>
          {number ? (
            <View accessible role="group" aria-label={`Number ${number}`} style={styles.uniform}>
              <Text allowFontScaling={false} variant="title" style={[styles.numberSign, { color }]}>
                #
              </Text>
              <Text allowFontScaling={false} style={[styles.number, { color }]}>
                {number}
              </Text>
            </View>
          ) : null}
        </View>
        <View>
          <BadgedName
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            badge={
              verified && (
                <View style={styles.badge}>
                  <VerifiedCheck size={24} />
                </View>
              )
            }
            style={{ color }}
          >
            {name}
          </BadgedName>
          <Text variant="label" style={{ color }}>
            {joinDetails(position, classYear, SPORT_LABELS[team.sport])}
          </Text>
        </View>
        <View style={styles.buttons}>
          <FollowButton targetType="player" targetId={id} name={name} style={styles.button} />
          <Button
            label="Compare"
            icon="swap-horizontal"
            variant="secondary"
            link={compareLink}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { padding: 6, overflow: "hidden" },
  frame: { gap: SPACING.gap, padding: 10, borderWidth: 1.5, borderRadius: RADII.group - 6 },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  team: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  teamName: { flexShrink: 1, marginLeft: SPACING.gap },
  uniform: { flexDirection: "row", marginLeft: SPACING.gap },
  numberSign: { marginTop: 6 },
  number: { fontSize: 68, lineHeight: 72, fontWeight: "900", letterSpacing: -2 },
  // The disc keeps the green check visible on a green header.
  badge: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap, marginTop: SPACING.tight },
  button: { flexGrow: 1, paddingHorizontal: SPACING.gap },
}));
