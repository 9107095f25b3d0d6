import { appLinksFeature } from "./api/appLinks/feature";
import { calendarFeature } from "./api/calendar/feature";
import { dataCheckFeature } from "./api/dataCheck/feature";
import { decisionsFeature } from "./api/decisions/feature";
import { gamesFeature } from "./api/games/feature";
import { leadersFeature } from "./api/leaders/feature";
import { linkPreviewsFeature } from "./api/linkPreviews/feature";
import { matchupIconsFeature } from "./api/matchupIcons/feature";
import { newsFeature } from "./api/news/feature";
import { playersFeature } from "./api/players/feature";
import { previewsFeature } from "./api/previews/feature";
import { searchFeature } from "./api/search/feature";
import { sitemapFeature } from "./api/sitemap/feature";
import { teamsFeature } from "./api/teams/feature";
import { teamStatsFeature } from "./api/teamStats/feature";
import { playerIdentityFeature } from "./catalog/players/feature";
import { forecastFeature } from "./derived/forecast/feature";
import { rankingsFeature } from "./derived/rankings/feature";
import { recalculationFeature } from "./derived/recalculation/feature";
import { recapsFeature } from "./derived/recaps/feature";
import { rpiFeature } from "./derived/rpi/feature";
import { scorebookFeature } from "./derived/scorebook/feature";
import { standingsFeature } from "./derived/standings/feature";
import { bracketFeature } from "./derived/tournaments/feature";
import { bracketOpenersFeature } from "./ingest/brackets/feature";
import { correctionsFeature } from "./ingest/corrections/feature";
import { feedKeysFeature } from "./ingest/feedKeys/feature";
import { gameWriterFeature } from "./ingest/games/feature";
import { playerCorrectionsFeature } from "./ingest/players/feature";
import { pollEntryFeature } from "./ingest/polls/feature";
import { publishedRecordsFeature } from "./ingest/publishedRecords/feature";
import { csvImportFeature } from "./ingest/sources/csv/feature";
import { feedFeature } from "./ingest/sources/feed/feature";
import { nationalFeedFeature } from "./ingest/sources/nationalFeed/feature";
import type { Feature } from "./platform/feature";
import { jobsFeature } from "./platform/jobs/feature";
import { accountsFeature } from "./users/accounts/feature";
import { alertsFeature } from "./users/alerts/feature";
import { claimsFeature } from "./users/claims/feature";
import { feedbackFeature } from "./users/feedback/feature";
import { feedNoticesFeature } from "./users/feedNotices/feature";
import { followsFeature } from "./users/follows/feature";
import { liveActivitiesFeature } from "./users/liveActivities/feature";
import { syncFeature } from "./users/sync/feature";

/** Lowest layer first, which is the order in which event handlers and pending jobs run. */
export const FEATURES: Feature[] = [
  jobsFeature,
  playerIdentityFeature,
  gameWriterFeature,
  pollEntryFeature,
  bracketOpenersFeature,
  publishedRecordsFeature,
  feedFeature,
  nationalFeedFeature,
  csvImportFeature,
  correctionsFeature,
  feedKeysFeature,
  playerCorrectionsFeature,
  scorebookFeature,
  rankingsFeature,
  rpiFeature,
  forecastFeature,
  standingsFeature,
  bracketFeature,
  recalculationFeature,
  recapsFeature,
  accountsFeature,
  followsFeature,
  alertsFeature,
  claimsFeature,
  feedbackFeature,
  feedNoticesFeature,
  liveActivitiesFeature,
  syncFeature,
  gamesFeature,
  decisionsFeature,
  teamsFeature,
  previewsFeature,
  dataCheckFeature,
  playersFeature,
  leadersFeature,
  teamStatsFeature,
  searchFeature,
  newsFeature,
  calendarFeature,
  linkPreviewsFeature,
  matchupIconsFeature,
  sitemapFeature,
  appLinksFeature,
];
