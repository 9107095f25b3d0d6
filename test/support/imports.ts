import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

import { sql } from "kysely";

import { importFiles } from "../../server/ingest/sources/csv/importFiles";
import { runAdminCommand } from "./adminCommand";

/** A small baseball season of 2025, with one file of each kind. */
export const SEASON_FILES = {
  "teams.csv": `slug,name,short_name,abbreviation,nickname,conference,primary_color,aliases
lakeside,Lakeside Tech,Lakeside,LKT,Loons,SEC,#123456,Lakeside Poly|LTU
`,
  "polls.csv": `poll,date,rank,team
Media,2025-02-17,1,texas
Media,2025-02-17,2,lsu
Media,2025-02-24,1,lsu
Media,2025-02-24,3,texas
`,
  "rosters.csv": `team,player_id,name,number,position,class
lsu,p1,Al Pérez,4,SS,Jr.
lsu,p2,Sam Doe,21,P,Sr.
`,
  "games.csv": `game_id,date,start_time,home,away,home_runs,away_runs,status,innings,game_number,neutral,venue
1,2025-02-22,2025-02-22T13:00:00-06:00,lsu,texas,3,2,final,9,1,0,Alex Box Stadium
2,2025-02-22,,lsu,texas,3,2,final,7,2,0,Alex Box Stadium
3,2025-03-04,,lsu,Rust College,,,scheduled,,,1,
`,
  "batting.csv": `game_id,side,team,player_id,name,position,gs,ab,r,h,hr
1,home,lsu,p1,Al Pérez,SS,1,4,1,2,1
2,home,lsu,p1,Al Pérez,SS,1,4,0,1,0
1,away,texas,p3,Cy Roe,CF,1,3,1,1,0
`,
  "pitching.csv": `game_id,side,team,player_id,name,order_appeared,outs,h,er,bb,so
1,home,lsu,p1,Al Pérez,2,3,0,0,0,2
1,home,lsu,p2,Sam Doe,1,24,5,2,1,9
`,
  "fielding.csv": `game_id,side,team,player_id,name,po,a,e,idp
1,home,lsu,p1,Al Pérez,1,2,1,1
`,
  "plays.csv": `game_id,seq,inning,half,text
1,10,1,bottom,Pérez homered to left.
2,1,1,top,Roe struck out.
1,2,1,top,Roe singled.
`,
  "bracket.csv": `opener,date,home,away
1,2025-06-13,coastal-caro,arizona
2,2025-06-13,oregon-st,louisville
3,2025-06-14,ucla,murray-st
4,2025-06-14,arkansas,lsu
`,
};

/** Calls `action` with a temporary directory that holds `contentsByName`. */
export async function runWithFiles(contentsByName, action) {
  const directory = await mkdtemp(join(tmpdir(), "chalkline-import-"));
  try {
    for (const [name, contents] of Object.entries(contentsByName)) {
      await writeFile(join(directory, name), contents);
    }
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports `contentsByName`, by default as baseball 2025, and resolves to the reported problems. */
export function importContents({ context }, contentsByName, options = {}) {
  return runWithFiles(contentsByName, async (directory) => {
    const problems = [];
    await importFiles(context, {
      sport: "baseball",
      season: 2025,
      paths: [directory],
      onProblem: ({ path, line, cause }) => problems.push({ file: basename(path), line, cause }),
      ...options,
    });
    return problems;
  });
}

export function runImportCommand(databaseUrl, commandArguments, nodeArguments) {
  return runAdminCommand(
    ["import", ...commandArguments],
    { DATABASE_URL: databaseUrl },
    nodeArguments,
  );
}

/** Resolves to every row of `tables` as sorted text, by table name. */
export async function dumpTables({ context }, tables) {
  const rowsByTable = {};
  for (const table of tables) {
    const query = sql`select stored::text as text from ${sql.table(table)} stored order by 1`;
    rowsByTable[table] = (await query.execute(context.database)).rows.map(({ text }) => text);
  }
  return rowsByTable;
}
