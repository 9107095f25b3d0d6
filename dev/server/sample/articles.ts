import dayjs from "dayjs";

import type { DataContext } from "../../../server/platform/context";
import { createArticle } from "../../../server/api/news/articles";
import { getCyclicItem } from "../simulator/random";
import { getRoster } from "../simulator/rosters";
import type { League } from "./league";

const HOURS_BETWEEN_ARTICLES = 9;
const SAMPLE_NOTE = "*This is a sample article. Its players and results are invented.*";

function writeTeamProfile({ sport, season, teams }: League) {
  const team = getCyclicItem(teams, 0);
  const rival = getCyclicItem(teams, 2);
  const roster = getRoster(sport, team.slug, season);
  const leadoffHitter = getCyclicItem(roster, 0);
  const reliever = getCyclicItem(roster, -1);
  return {
    title:
      sport === "baseball"
        ? `Why ${team.name} is the baseball team nobody wants to draw`
        : `${team.name} has the deepest lineup in softball`,
    paragraphs: [
      `Good teams have one way to win. ${team.name} has three, and that is what separates it from the rest of the country a month into the season.`,
      "## It starts at the top",
      `${leadoffHitter.name} makes a starter work from the first pitch. Long at-bats early mean a tired arm in the fifth, which is when the middle of this order does its damage.`,
      "## The late innings",
      `A deep staff lets the coaches use ${reliever.name} when the game is on the line, whatever the inning. Few opponents can answer that twice in one weekend.`,
      `${rival.name} is the closest challenger, and the gap is small enough that one bad series could close it.`,
    ],
  };
}

const POWER_INDEX_ARTICLE = {
  title: "What the power index sees that poll voters miss",
  paragraphs: [
    "A poll remembers last season. The power index does not: every team starts at 1500, and only results move the number.",
    "## Upsets count for more",
    "The winner takes points from the loser. Beating a stronger team, winning on the road and winning by a wide margin each take more of them.",
    "When the two lists disagree about a team, look at its ranking history. The index usually moves first.",
  ],
};

const BRACKET_ARTICLE = {
  title: "Eight teams, two losses: a guide to the championship series",
  paragraphs: [
    "The field is split into two pools of four, and a second loss ends a team's season. The two survivors start over in a best-of-three final.",
    "## Win the first two",
    "A team that opens with two wins gets days of rest and needs only one more. Everyone else has to spend pitching just to stay alive.",
    "Softball adds a twist: the losers of the winners' games cross to the other pool.",
  ],
};

const DRAFT_ARTICLE = {
  title: "Five freshmen to know",
  body: "Notes so far: two shortstops, a catcher and a left-hander. One more to choose.",
};

/** Creates the sample articles, unless the database has any article. */
export async function seedArticles(context: DataContext, leagues: League[]): Promise<void> {
  if (await context.database.selectFrom("articles").select("id").executeTakeFirst()) return;

  const articles = [BRACKET_ARTICLE, ...leagues.map(writeTeamProfile), POWER_INDEX_ARTICLE];
  for (const [index, { title, paragraphs }] of articles.entries()) {
    const ageHours = 1 + index * HOURS_BETWEEN_ARTICLES;
    const publishedAt = dayjs(context.clock.now()).subtract(ageHours, "hour").toDate();
    const body = [...paragraphs, SAMPLE_NOTE].join("\n\n");
    await createArticle(
      { ...context, clock: { now: () => publishedAt } },
      { title, body, heroImageId: null, status: "published" },
    );
  }
  await createArticle(context, { ...DRAFT_ARTICLE, heroImageId: null, status: "draft" });
}
