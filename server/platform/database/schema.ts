import type { Kysely } from "kysely";

import type { AccountsTables } from "../../users/accounts/tables";
import type { AlertsTables } from "../../users/alerts/tables";
import type { BracketTables } from "../../ingest/brackets/tables";
import type { ClaimsTables } from "../../users/claims/tables";
import type { CorrectionsTables } from "../../ingest/corrections/tables";
import type { DirectoryTables } from "../../catalog/teams/tables";
import type { FeedTables } from "../../ingest/sources/feed/tables";
import type { FeedbackTables } from "../../users/feedback/tables";
import type { FollowsTables } from "../../users/follows/tables";
import type { GamesTables } from "../../ingest/games/tables";
import type { LiveActivitiesTables } from "../../users/liveActivities/tables";
import type { NationalFeedTables } from "../../ingest/sources/nationalFeed/tables";
import type { NewsTables } from "../../api/news/tables";
import type { RankingsTables } from "../../derived/rankings/tables";
import type { RecapsTables } from "../../derived/recaps/tables";
import type { StandingsTables } from "../../derived/standings/tables";

/** Table and column names are camelCase here and snake_case in PostgreSQL. */
export interface Schema
  extends
    AccountsTables,
    AlertsTables,
    BracketTables,
    ClaimsTables,
    CorrectionsTables,
    DirectoryTables,
    FeedTables,
    FeedbackTables,
    FollowsTables,
    GamesTables,
    LiveActivitiesTables,
    NationalFeedTables,
    NewsTables,
    RankingsTables,
    RecapsTables,
    StandingsTables {}

/** A connection pool or a transaction. */
export type Database = Kysely<Schema>;
