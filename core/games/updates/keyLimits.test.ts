import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { SPORTS } from "../sports";
import { buildKeyGame, findGameLimitError } from "./keyLimits";

test.skipIf(!hasSharedFiles).each(SPORTS)(
  "no %s team that alone reports its real season meets a limit on games",
  (sport) => {
    const csv = readFileSync(getSharedPath(`season-2025/${sport}/games.csv`));
    const gamesByTeamId = {};
    const errors = [];
    for (const { date, home, away, status } of parse(csv, { columns: true })) {
      for (const teamId of [home, away]) {
        const game = buildKeyGame(
          { season: 2025, date, homeId: home, awayId: away, status },
          teamId,
        );
        const earlierGames = (gamesByTeamId[teamId] ??= []);
        errors.push(findGameLimitError(game, earlierGames));
        earlierGames.push(game);
      }
    }
    expect(new Set(errors)).toEqual(new Set([null]));
  },
);
