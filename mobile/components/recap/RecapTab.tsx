import { createNameLinker } from "@chalkline/core/recaps/linkNames";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { ScoreCorrectionNotice } from "@/components/game/ScoreCorrectionNotice";
import { RecapStory } from "@/components/recap/RecapStory";
import { StandoutCard } from "@/components/recap/StandoutCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SPACING } from "@/constants/layout";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTeams } from "@/hooks/useTeams";

export function RecapTab({ detail }: { detail: GameDetail }) {
  const { game, box, recap } = detail;
  const isAdmin = useCurrentUser()?.role === "admin";
  const { teams, getTeam } = useTeams(game.sport, game.season);
  const linkNames = useMemo(() => {
    const gameTeams = [getTeam(game.homeId), getTeam(game.awayId)];
    return createNameLinker({ players: box, gameTeams, otherTeams: teams });
  }, [box, game.homeId, game.awayId, getTeam, teams]);
  const editorLink = buildLink("AdminRecap", { gameId: game.id });
  if (!recap) {
    return (
      <EmptyState
        icon="newspaper-outline"
        title="Recap coming soon"
        message="The story follows once the whole game’s box score is in."
        action={isAdmin ? { label: "Write recap", link: editorLink } : undefined}
      />
    );
  }

  const standoutCards = recap.standouts.flatMap((standout) => {
    const lineType = standout.role === "topHitter" ? "bat" : "pitch";
    const line = box.find(
      ({ playerId, type }) => playerId === standout.playerId && type === lineType,
    );
    if (!line) return [];
    const team = getTeam(game[`${line.side}Id`]);
    return <StandoutCard key={standout.role} standout={standout} line={line} team={team} />;
  });
  return (
    <View style={styles.tab}>
      <ScoreCorrectionNotice detail={detail} />
      <RecapStory recap={recap} linkNames={linkNames} />
      {standoutCards.length > 0 && (
        <>
          <SectionHeader title="Standouts" />
          <View style={styles.standouts}>{standoutCards}</View>
        </>
      )}
      {isAdmin && <Button label="Edit recap" icon="pencil" variant="secondary" link={editorLink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: SPACING.gutter },
  standouts: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
});
