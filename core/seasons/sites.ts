import type { Game, Stage } from "../schemas/games";
import type { StatedSite } from "../schemas/tournament";
import { HomeParks } from "./homeParks";
import type { Invitationals } from "./invitationals";
import type { NationalRound } from "./nationalTournament";
import type { ScheduleGame } from "./scheduleGame";
import { findTournamentHosts } from "./tournamentHosts";

interface SiteEvidence {
  regularGames: ScheduleGame[];
  nationalRounds: NationalRound[];
  invitationals: Invitationals;
  statedSites: StatedSite[];
}

type Site = Pick<Game, "neutral" | "hostBatsFirst">;

/** Returns a function that settles where a game is played. A reported `neutral` outranks ours. */
export function createSiteFinder({
  regularGames,
  nationalRounds,
  invitationals,
  statedSites,
}: SiteEvidence) {
  const homeParks = new HomeParks(regularGames);
  const tournamentHostIds = findTournamentHosts(
    nationalRounds,
    statedSites,
    regularGames,
    homeParks,
  );

  function findHostId(game: ScheduleGame, stage: Stage, isConferenceGame: boolean): string | null {
    const { homeId, awayId, venue } = game;
    if (stage === "conference_tournament" || stage === "world_series") return null;
    if (stage === "regional" || stage === "super_regional") {
      const hostId = tournamentHostIds.get(game);
      if (hostId !== undefined) return hostId;
    }
    if (homeParks.isHomePark(homeId, venue)) return homeId;
    if (homeParks.isHomePark(awayId, venue)) return awayId;
    // A conference game that weather moves to a borrowed field is still a home game.
    if (isConferenceGame) return homeId;
    return homeParks.isElsewhere(homeId, venue) || invitationals.neutralGames.has(game)
      ? null
      : homeId;
  }

  return (game: ScheduleGame, stage: Stage, isConferenceGame: boolean): Site => {
    const hostId = findHostId(game, stage, isConferenceGame);
    const neutral = game.reportedNeutral ?? (hostId !== game.homeId && hostId !== game.awayId);
    return { neutral, hostBatsFirst: !neutral && hostId === game.awayId };
  };
}
