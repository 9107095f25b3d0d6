import type { Feature } from "./feature";
import { accountsFeature } from "./accounts/feature";
import { alertsFeature } from "./alerts/feature";
import { bracketFeature } from "./bracket/feature";
import { claimsFeature } from "./claims/feature";
import { correctionsFeature } from "./corrections/feature";
import { feedFeature } from "./feed/feature";
import { feedbackFeature } from "./feedback/feature";
import { followsFeature } from "./follows/feature";
import { gamesFeature } from "./games/feature";
import { liveActivitiesFeature } from "./liveActivities/feature";
import { nationalFeedFeature } from "./nationalFeed/feature";
import { newsFeature } from "./news/feature";
import { playersFeature } from "./players/feature";
import { rankingsFeature } from "./rankings/feature";
import { recapsFeature } from "./recaps/feature";
import { searchFeature } from "./search/feature";
import { standingsFeature } from "./standings/feature";
import { syncFeature } from "./sync/feature";
import { teamsFeature } from "./teams/feature";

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
