import type { Directory } from "expo-file-system";

import { localizeLogo } from "@/services/logoFiles";
import type { WidgetContent } from "@/widgets/widgetContent";

/** Replaces each logo URL in `content` with a file in `directory`, so drawing needs no network. */
export async function localizeLogos(
  content: WidgetContent,
  directory: Directory | string,
): Promise<WidgetContent> {
  const games = await Promise.all(
    content.games.map(async (game) => ({
      ...game,
      teams: await Promise.all(game.teams.map((team) => localizeLogo(team, directory))),
    })),
  );
  return { ...content, games };
}
