import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table games add column reported_outs integer, add column reported_bases boolean[];
    update games set reported_outs = outs, reported_bases = bases
    where outs is not null or bases is not null;

    create table counted_lines (
      game_id text collate "C" not null references games on delete cascade,
      player_id text collate "C" not null references players on delete cascade,
      type text not null,
      side text not null,
      starter boolean,
      stats json not null,
      risp_stats json,
      primary key (game_id, player_id, type)
    );
    create index on counted_lines (player_id);

    create table game_decisions (
      game_id text collate "C" not null references games on delete cascade,
      decision text not null check (decision in ('W', 'L', 'S')),
      player_id text collate "C" references players on delete cascade,
      name text not null,
      primary key (game_id, decision)
    );
    create index on game_decisions (player_id);

    insert into game_decisions
    select game_id, decision, player_id, players.name
    from box_lines join games on games.id = game_id join players on players.id = player_id
    where status = 'final' and home_runs <> away_runs
      and (decision <> 'L') = ((side = 'home') = (home_runs > away_runs))
    on conflict do nothing;

    -- Each "limit" makes the planner look rows up by key instead of reading a whole table.
    create view settled_lines as
    select line.*, (
      select decision from game_decisions
      where line.type = 'pitch' and game_id = line.game_id and player_id = line.player_id
      limit 1
    )
    from (
      select game_id, player_id, type, reported.side,
        coalesce(reported.starter, counted.starter) as starter,
        coalesce((counted.stats::jsonb || reported.stats::jsonb)::json, reported.stats) as stats,
        risp_stats
      from box_lines reported
      left join lateral (
        select starter, stats, risp_stats from counted_lines
        where (game_id, player_id, type) = (reported.game_id, reported.player_id, reported.type)
        limit 1
      ) counted on true
      union all
      select game_id, player_id, type, side, starter, stats, risp_stats
      from counted_lines counted
      where (
        select true from box_lines
        where (game_id, player_id, type) = (counted.game_id, counted.player_id, counted.type)
        limit 1
      ) is null
    ) line;

    -- No foreign key: deleting a game would deadlock with the worker that has taken its job.
    create table scorebook_jobs (
      id bigint generated always as identity primary key,
      game_id text collate "C" not null
    );
    -- In this order a batch of jobs concerns few teams, and the latest season runs first.
    insert into scorebook_jobs (game_id)
    select id from games
    where exists (select from game_plays where game_id = games.id)
      or exists (select from box_lines where game_id = games.id)
    order by season, home_id, date;

    create table unmatched_scorebooks (
      game_id text collate "C" primary key references games on delete cascade
    );

    create table score_corrections (
      game_id text collate "C" primary key references games on delete cascade,
      corrected_at timestamptz not null
    );

    alter table recaps add column up_next text;
    update recaps set up_next = substring(body from
      '(Up next: [^\\n]*(?:[0-9]|later [A-Z][a-z]+day|no game scheduled)\\.|Neither team has another game scheduled\\.)$'
    );

    -- A pulled box score without innings pitched gave every batter a false 0 for strikeouts.
    update box_lines set stats = (stats::jsonb - 'SO')::json
    from game_feed_states feed
    where feed.game_id = box_lines.game_id
      and state ->> 'pulledUpdatedAt' is not null and state ->> 'detailStatus' is null
      and type = 'bat' and stats ->> 'SO' = '0'
      and not exists (
        select from box_lines pitching
        where pitching.game_id = box_lines.game_id and pitching.side = box_lines.side
          and pitching.stats ->> 'outs' is not null
      );
  `.execute(database);
}
