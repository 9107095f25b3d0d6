import { idParamsSchema } from "@chalkline/core/schemas/common";

import { redirectMappedTeams } from "../../ingest/corrections/mappedTeams";
import type { Feature } from "../../platform/feature";
import { resolveReplyOrigin } from "../../platform/http/webAppOrigin";
import { formatCalendar } from "./formatCalendar";
import { loadLatestSchedule } from "./queries";

const schema = {
  summary: "A team's latest season as an iCalendar feed",
  tags: ["Teams"],
  params: idParamsSchema,
};

export const calendarFeature: Feature = {
  registerRoutes(routes, context) {
    redirectMappedTeams(routes, context);

    routes.get("/teams/:id/calendar.ics", { schema }, async ({ params }, reply) => {
      const schedule = await loadLatestSchedule(context.database, params.id);
      const calendar = formatCalendar(schedule, resolveReplyOrigin(reply));
      return reply.type("text/calendar; charset=utf-8").send(calendar);
    });
  },
};
