import { SPORTS } from "@chalkline/core/games/sports";
import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParams } from "@/app/routes";
import { API_URL } from "@/constants/apiUrl";

const parseSeason = (text: string) => Number(text) || undefined;

/** Each screen has one path, for both https://<server>/app/<path> and chalkline://app/<path>. */
export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ["chalkline://", API_URL],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Scores: "",
          Rankings: "rankings",
          Standings: "standings",
          Following: "following",
          More: "more",
        },
      },
      Game: "games/:gameId",
      Team: { path: "teams/:teamId", parse: { season: parseSeason } },
      Player: { path: "players/:playerId", parse: { season: parseSeason } },
      Claim: "players/:playerId/claim",
      Search: "search",
      SignIn: "sign-in",
      TeamPicker: "following/teams",
      Settings: "settings",
      Feedback: "feedback",
      Privacy: "privacy",
      Widget: "widget",
      Bracket: {
        path: "bracket",
        parse: {
          sport: (text) => SPORTS.find((sport) => sport === text),
          season: parseSeason,
        },
      },
      News: "news",
      Article: "news/:articleId",
      Admin: "admin",
      AdminClaims: "admin/claims",
      AdminNews: "admin/news",
      AdminArticle: "admin/article/:articleId?",
      AdminRecaps: "admin/recaps",
      AdminRecap: "admin/recaps/:gameId",
      AdminFeedback: "admin/feedback",
      AdminPoll: "admin/poll",
      AdminBracket: "admin/bracket",
      AdminFeeds: "admin/feeds",
      AdminTeamNames: "admin/team-names",
      AdminPlayerMerge: "admin/player-merge",
      AdminUpload: "admin/upload",
      AdminGames: "admin/games",
      AdminGame: "admin/games/:gameId",
    },
  },
};
