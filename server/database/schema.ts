import type { Kysely } from "kysely";

import type { AccountsTables } from "../accounts/tables";
import type { AlertsTables } from "../alerts/tables";
import type { BracketTables } from "../bracket/tables";
import type { ClaimsTables } from "../claims/tables";
import type { CorrectionsTables } from "../corrections/tables";
import type { DirectoryTables } from "../directory/tables";
import type { FeedTables } from "../feed/tables";
import type { FeedbackTables } from "../feedback/tables";
import type { FollowsTables } from "../follows/tables";
import type { GamesTables } from "../games/tables";
import type { LiveActivitiesTables } from "../liveActivities/tables";
import type { NationalFeedTables } from "../nationalFeed/tables";
import type { NewsTables } from "../news/tables";
import type { RankingsTables } from "../rankings/tables";
import type { RecapsTables } from "../recaps/tables";
import type { StandingsTables } from "../standings/tables";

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
