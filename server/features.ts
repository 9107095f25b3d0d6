import type { Feature } from "./platform/feature";
import { accountsFeature } from "./users/accounts/feature";
import { alertsFeature } from "./users/alerts/feature";
import { bracketFeature } from "./derived/tournaments/feature";
import { claimsFeature } from "./users/claims/feature";
import { correctionsFeature } from "./ingest/corrections/feature";
import { feedFeature } from "./ingest/sources/feed/feature";
import { feedbackFeature } from "./users/feedback/feature";
import { followsFeature } from "./users/follows/feature";
import { gamesFeature } from "./api/games/feature";
import { liveActivitiesFeature } from "./users/liveActivities/feature";
import { nationalFeedFeature } from "./ingest/sources/nationalFeed/feature";
import { newsFeature } from "./api/news/feature";
import { playersFeature } from "./api/players/feature";
import { rankingsFeature } from "./derived/rankings/feature";
import { recapsFeature } from "./derived/recaps/feature";
import { searchFeature } from "./api/search/feature";
import { standingsFeature } from "./derived/standings/feature";
import { syncFeature } from "./users/sync/feature";
import { teamsFeature } from "./api/teams/feature";

export const FEATURES: Feature[] = [
  accountsFeature,
  alertsFeature,
  bracketFeature,
  claimsFeature,
  correctionsFeature,
  feedFeature,
  feedbackFeature,
  followsFeature,
  gamesFeature,
  liveActivitiesFeature,
  nationalFeedFeature,
  newsFeature,
  playersFeature,
  rankingsFeature,
  recapsFeature,
  searchFeature,
  standingsFeature,
  syncFeature,
  teamsFeature,
];
