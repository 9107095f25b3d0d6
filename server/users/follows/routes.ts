import {
  followedGamesSchema,
  followListSchema,
  followRequestSchema,
  unfollowRequestSchema,
} from "@chalkline/core/schemas/follows";

import { requireUser } from "../accounts/authenticate";
import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { addFollow, removeFollow } from "./changeFollows";
import { listFollowedGames } from "./followedGames";
import { listPlayerGames } from "./playerGames";
import { listFollows } from "./queries";

const tags = ["Follows"];
const response = { 200: followListSchema };

export function registerFollowRoutes(routes: Routes, context: ServerContext): void {
  const { database, clock } = context;

  routes.get(
    "/follows",
    { schema: { summary: "List the user's follows", tags, response } },
    async (request) => {
      const user = await requireUser(context, request);
      return { follows: await listFollows(database, user.id) };
    },
  );

  routes.put(
    "/follows",
    { schema: { summary: "Follow a team or player", tags, body: followRequestSchema, response } },
    async (request) => {
      const { id } = await requireUser(context, request);
      await runTransaction(context, (transaction) => addFollow(transaction, id, request.body));
      return { follows: await listFollows(database, id) };
    },
  );

  routes.delete(
    "/follows",
    {
      schema: { summary: "Unfollow a team or player", tags, body: unfollowRequestSchema, response },
    },
    async (request) => {
      const { id } = await requireUser(context, request);
      await runTransaction(context, (transaction) => removeFollow(transaction, id, request.body));
      return { follows: await listFollows(database, id) };
    },
  );

  routes.get(
    "/follows/games",
    {
      schema: {
        summary: "List the current games of the followed teams and players",
        tags,
        response: { 200: followedGamesSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      return {
        games: await listFollowedGames(database, user.id, clock.now()),
        playerGames: await listPlayerGames(database, user.id, clock.now()),
      };
    },
  );
}
