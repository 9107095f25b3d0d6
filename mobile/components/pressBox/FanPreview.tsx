import { formatRelativeDate } from "@chalkline/core/format/dates";
import { describeBases, formatCountAndOuts, getSituation } from "@chalkline/core/games/gameStatus";
import type { PressBoxSummary } from "@chalkline/core/schemas/feedKeys";

import { buildLink } from "@/app/screenLink";
import { InsetBox } from "@/components/admin/InsetBox";
import { AdminGameCard } from "@/components/corrections/AdminGameCard";
import { LineScoreTable } from "@/components/game/LineScoreTable";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useGameTeams } from "@/hooks/useGameTeams";
import { useTeams } from "@/hooks/useTeams";
import { formatQuantity } from "@/utils/formatQuantity";
import { joinDetails } from "@/utils/joinDetails";

/** The game as the server holds it, with a warning for each likely typo in the file. */
export function FanPreview({ summary, isTest }: { summary: PressBoxSummary; isTest: boolean }) {
  const { game, playerCount, playCount, lastPlayText } = summary;
  const today = useToday();
  const teams = useGameTeams(game);
  const hasDirectory = useTeams(game.sport, game.season).teams.length > 0;
  const unlistedTeams = Object.values(teams).filter((team) => hasDirectory && !team.divisionOne);
  const bases = getSituation(game)?.bases;
  const situation = joinDetails(formatCountAndOuts(game), bases && describeBases(bases));
  // Once the game is stored, a file with another team name would make a second game.
  const nameAdvice = isTest
    ? "spell out the school’s name in your scoring program"
    : "keep scoring, and ask a Chalkline admin to map the name";
  const gameLink = buildLink("Game", { gameId: game.id });

  return (
    <>
      <SectionHeader
        title={isTest ? "What fans would see" : "What fans see"}
        action={isTest ? undefined : { label: "Open game", link: gameLink }}
      />
      {unlistedTeams.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          message={`“${name}” matches no Division I team. If it is one, ${nameAdvice}.`}
        />
      ))}
      {game.status === "live" && game.date !== today && (
        <Notice
          tone="warning"
          message={`Fans find this game under its date in the file: ${formatRelativeDate(game.date, today)}.`}
        />
      )}
      <AdminGameCard game={game} isPressable={false}>
        {situation !== "" && <Text variant="smallLabel">{situation}</Text>}
        {game.lineScore && <LineScoreTable game={game} lineScore={game.lineScore} teams={teams} />}
        {lastPlayText !== null && (
          <InsetBox>
            <Text variant="caption" color="secondary">
              Last play
            </Text>
            <Text variant="small">{lastPlayText}</Text>
          </InsetBox>
        )}
        <Text variant="meta" color="secondary">
          {formatQuantity(playerCount, "player")} in the box score ·{" "}
          {formatQuantity(playCount, "play")}
        </Text>
      </AdminGameCard>
    </>
  );
}
