import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table article_images (
      id text primary key,
      data bytea not null,
      created_at timestamptz not null
    );

    create sequence article_ids;
    create table articles (
      id text primary key default nextval('article_ids')::text,
      title text not null,
      body text not null,
      summary text not null,
      hero_image_id text references article_images,
      status text not null check (status in ('draft', 'published')),
      version integer not null default 1,
      published_at timestamptz check (status = 'draft' or published_at is not null),
      updated_at timestamptz not null
    );
    create index on articles (published_at desc) where status = 'published';
    create index on articles (hero_image_id);
  `.execute(database);
}
