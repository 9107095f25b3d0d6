import { sql, type Kysely } from "kysely";

import { CONFERENCES, MEMBERSHIPS, NEW_TEAMS } from "./017-realignment/facts";

async function addConferenceNames(database: Kysely<unknown>): Promise<void> {
  await sql`
    with updated as (
      update conferences set other_slugs = fact.slugs
      from json_to_recordset(${JSON.stringify(CONFERENCES)})
        as fact (slug text, slugs text[], new_name text, from_season integer)
      where id = sport || '-' || fact.slug
      returning id, from_season, new_name
    )
    insert into conference_renames select * from updated where new_name is not null
  `.execute(database);
}

/** Until this migration, the national feed created a conference for every slug that it did not know. */
async function removeFalseConferences(database: Kysely<unknown>): Promise<void> {
  await sql`
    create temporary table false_conferences on commit drop as
      select sport || '-' || unnest(other_slugs) as id, id as real_id from conferences
      union all
      select id, null from conferences where id in (sport || '-top-25', sport || '-pac');

    update conference_memberships set conference_id = real_id
    from false_conferences where conference_id = id and real_id is not null;
    delete from conference_memberships where conference_id in (select id from false_conferences);
    delete from conferences where id in (select id from false_conferences);
  `.execute(database);
}

/** A newcomer may be stored already, as an opponent or from an import. Its imported facts are kept. */
async function addNewTeams(database: Kysely<unknown>): Promise<void> {
  await sql`
    insert into teams select * from json_populate_recordset(null::teams, ${JSON.stringify(NEW_TEAMS)})
    on conflict (id) do update set
      division_one = true,
      abbreviation = case when teams.nickname is null then excluded.abbreviation else teams.abbreviation end,
      nickname = coalesce(teams.nickname, excluded.nickname),
      primary_color = coalesce(teams.primary_color, excluded.primary_color),
      secondary_color = coalesce(teams.secondary_color, excluded.secondary_color),
      edu_domain = coalesce(teams.edu_domain, excluded.edu_domain)
  `.execute(database);
}

async function addMemberships(database: Kysely<unknown>): Promise<void> {
  const moves = sql`json_populate_recordset(null::conference_memberships, ${JSON.stringify(MEMBERSHIPS)})`;
  // The source relabels old games each summer, and the feed applied those moves a season early.
  await sql`
    delete from conference_memberships stored using ${moves} move
    where stored.team_id = move.team_id and stored.conference_id = move.conference_id
      and stored.from_season = 2026 and move.from_season = 2027
  `.execute(database);
  await sql`
    insert into conference_memberships select * from ${moves} on conflict do nothing
  `.execute(database);
  // The 2025 directory had this team in the conference that it left in 2024.
  await sql`
    update conference_memberships set conference_id = 'softball-southland'
    where team_id = 'softball-stephen-f-austin' and from_season = 2025
      and conference_id = 'softball-wac'
  `.execute(database);
}

/** The slugs of names such as "TBA" and "Winner of Game 3". */
const PLACEHOLDER_SLUG =
  "(^|-)t-?b-?[ad](-|$)|^to-be-(announced|determined|decided)|^bye$|^(winner|loser)-(of|game|g?[0-9]+)(-|$)|[0-9]-(winner|loser)$";

/**
 * Until this migration, a placeholder name created a team. A game against one stays if it has a run,
 * a box score, plays or a correction. Migration 019 recalculates the seasons.
 */
async function removePlaceholderTeams(database: Kysely<unknown>): Promise<void> {
  await sql`
    create temporary table placeholder_teams on commit drop as
    select id from teams where not division_one and slug ~ ${sql.lit(PLACEHOLDER_SLUG)};

    delete from games
    where (home_id in (table placeholder_teams) or away_id in (table placeholder_teams))
      and coalesce(home_runs, 0) = 0 and coalesce(away_runs, 0) = 0
      and not exists (select from box_lines where game_id = games.id)
      and not exists (select from game_plays where game_id = games.id)
      and not exists (select from correction_history where game_id = games.id);

    with deleted as (
      delete from teams
      where id in (table placeholder_teams)
        and not exists (select from games where teams.id in (home_id, away_id))
        and not exists (select from roster_entries where team_id = teams.id)
      returning id
    )
    delete from follows where target_type = 'team' and target_id in (table deleted);
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table conferences add column other_slugs text[] not null default '{}';
    alter table conference_memberships add column in_division_one boolean not null default true;

    create table conference_renames (
      conference_id text not null references conferences on delete cascade,
      from_season integer not null,
      name text not null,
      primary key (conference_id, from_season)
    );

    insert into conferences (id, sport, name)
    values ('baseball-pac-12', 'baseball', 'Pac-12'), ('softball-pac-12', 'softball', 'Pac-12')
    on conflict do nothing;
  `.execute(database);
  await addConferenceNames(database);
  await removeFalseConferences(database);
  await removePlaceholderTeams(database);
  await addNewTeams(database);
  await addMemberships(database);
}
