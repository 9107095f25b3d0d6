import { type Sport, SPORTS } from "@chalkline/core/games/sports";
import { NATIONAL_STAGES, type NationalStage } from "@chalkline/core/games/stages";

import { defineScreen } from "@/app/defineScreen";
import type { LeaderParams } from "@/components/leaders/leaderParams";

/** From iOS 26 a drag to the right anywhere goes back, which would interrupt a pan or a scrub. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

const parseSeason = (text: string) => Number(text) || undefined;
const parseSport = (text: string) => SPORTS.find((sport) => sport === text);
const parseRound = (text: string) => NATIONAL_STAGES.find((stage) => stage === text);

export const TAB_SCREENS = {
  Scores: defineScreen<{ date?: string } | undefined>({ file: "DashboardScreen", path: "" }),
  Rankings: defineScreen<{ system?: string; season?: number } | undefined>({
    file: "RankingsScreen",
    path: "rankings",
    parse: { season: parseSeason },
  }),
  Standings: defineScreen<{ conferenceId?: string; season?: number } | undefined>({
    file: "StandingsScreen",
    path: "standings",
    parse: { season: parseSeason },
  }),
  Following: defineScreen({ file: "FollowingScreen", path: "following" }),
  More: defineScreen({ file: "MoreScreen", path: "more" }),
};

/** The screens that open above the tabs. Routes, links and param types all derive from these entries. */
export const STACK_SCREENS = {
  Game: defineScreen<{ gameId: string; tab?: "box" | "plays" | "recap" }>({
    file: "GameScreen",
    path: "games/:gameId",
    options: EDGE_SWIPE_OPTIONS,
  }),
  Team: defineScreen<{ teamId: string; season?: number; tab?: string }>({
    file: "TeamScreen",
    path: "teams/:teamId",
    parse: { season: parseSeason },
    options: EDGE_SWIPE_OPTIONS,
  }),
  Resume: defineScreen<{ teamId: string; season?: number }>({
    file: "ResumeScreen",
    path: "teams/:teamId/resume",
    parse: { season: parseSeason },
  }),
  Rpi: defineScreen<{ sport?: Sport; season?: number; view?: string } | undefined>({
    file: "RpiScreen",
    path: "rpi",
    parse: { sport: parseSport, season: parseSeason },
  }),
  Player: defineScreen<{ playerId: string; season?: number; tab?: string }>({
    file: "PlayerScreen",
    path: "players/:playerId",
    parse: { season: parseSeason },
  }),
  Compare: defineScreen<{
    playerId: string;
    season?: number;
    otherId?: string;
    otherSeason?: number;
    tab?: string;
  }>({
    file: "CompareScreen",
    path: "players/:playerId/compare",
    parse: { season: parseSeason, otherSeason: parseSeason },
  }),
  Leaders: defineScreen<(LeaderParams & { tab?: string }) | undefined>({
    file: "LeadersScreen",
    path: "leaders",
    parse: { sport: parseSport, season: parseSeason },
  }),
  LeaderTable: defineScreen<(LeaderParams & { stat?: string }) | undefined>({
    file: "LeaderTableScreen",
    path: "leaders/table",
    parse: { sport: parseSport, season: parseSeason },
  }),
  Search: defineScreen({ file: "SearchScreen", path: "search" }),
  TeamPicker: defineScreen({ file: "TeamPickerScreen", path: "following/teams" }),
  PressBox: defineScreen({ file: "PressBoxScreen", path: "press-box" }),
  Widget: defineScreen({ file: "WidgetScreen", path: "widget" }),
  Bracket: defineScreen<{ sport?: Sport; season?: number; round?: NationalStage } | undefined>({
    file: "BracketScreen",
    path: "bracket",
    parse: { sport: parseSport, season: parseSeason, round: parseRound },
    options: EDGE_SWIPE_OPTIONS,
  }),
  BracketSite: defineScreen<{ siteId: string }>({
    file: "BracketSiteScreen",
    path: "bracket/:siteId",
    options: EDGE_SWIPE_OPTIONS,
  }),
  News: defineScreen({ file: "NewsScreen", path: "news" }),
  Article: defineScreen<{ articleId: string }>({ file: "ArticleScreen", path: "news/:articleId" }),

  SignIn: defineScreen({ file: "account/SignInScreen", path: "sign-in" }),
  Settings: defineScreen({ file: "account/SettingsScreen", path: "settings" }),
  Feedback: defineScreen({ file: "account/FeedbackScreen", path: "feedback" }),
  Privacy: defineScreen({ file: "account/PrivacyScreen", path: "privacy" }),
  Claim: defineScreen<{ playerId: string }>({
    file: "account/ClaimScreen",
    path: "players/:playerId/claim",
  }),

  Admin: defineScreen({ file: "admin/AdminScreen", path: "admin" }),
  AdminClaims: defineScreen({ file: "admin/AdminClaimsScreen", path: "admin/claims" }),
  AdminNews: defineScreen({ file: "admin/AdminNewsScreen", path: "admin/news" }),
  AdminArticle: defineScreen<{ articleId?: string } | undefined>({
    file: "admin/AdminArticleScreen",
    path: "admin/article/:articleId?",
  }),
  AdminRecaps: defineScreen({ file: "admin/AdminRecapsScreen", path: "admin/recaps" }),
  AdminRecap: defineScreen<{ gameId: string }>({
    file: "admin/AdminRecapScreen",
    path: "admin/recaps/:gameId",
  }),
  AdminFeedback: defineScreen({ file: "admin/AdminFeedbackScreen", path: "admin/feedback" }),
  AdminPoll: defineScreen({ file: "admin/AdminPollScreen", path: "admin/poll" }),
  AdminBracket: defineScreen({ file: "admin/AdminBracketScreen", path: "admin/bracket" }),
  AdminBracketSite: defineScreen<{ siteId: string; round?: NationalStage }>({
    file: "admin/AdminBracketSiteScreen",
    path: "admin/bracket/:siteId",
    parse: { round: parseRound },
  }),
  AdminFeeds: defineScreen({ file: "admin/AdminFeedsScreen", path: "admin/feeds" }),
  AdminFeedKeys: defineScreen({ file: "admin/AdminFeedKeysScreen", path: "admin/feed-keys" }),
  AdminNewFeedKey: defineScreen({ file: "admin/AdminNewFeedKeyScreen", path: "admin/new-key" }),
  AdminDataCheck: defineScreen({ file: "admin/AdminDataCheckScreen", path: "admin/data-check" }),
  AdminTeamNames: defineScreen({ file: "admin/AdminTeamNamesScreen", path: "admin/team-names" }),
  AdminPlayerMerge: defineScreen({
    file: "admin/AdminPlayerMergeScreen",
    path: "admin/player-merge",
  }),
  AdminUpload: defineScreen({ file: "admin/AdminUploadScreen", path: "admin/upload" }),
  AdminGames: defineScreen({ file: "admin/AdminGamesScreen", path: "admin/games" }),
  AdminGame: defineScreen<{ gameId: string }>({
    file: "admin/AdminGameScreen",
    path: "admin/games/:gameId",
  }),
  AdminNewGame: defineScreen<
    { sport?: Sport; date?: string; homeId?: string; awayId?: string } | undefined
  >({ file: "admin/AdminNewGameScreen", path: "admin/new-game", parse: { sport: parseSport } }),
};
