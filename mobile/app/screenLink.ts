import { CommonActions, type LinkProps, type Route, StackActions } from "@react-navigation/native";

import type { RootStackParams } from "@/app/routes";

/** A destination in the app. `screen` and `params` give its address, and `action` opens it. */
export type ScreenLink = LinkProps<RootStackParams>;

interface LinkOptions {
  /** Goes back to the screen if it is already in the stack. */
  pop?: boolean;
}

type LinkArguments = {
  [Name in keyof RootStackParams]: undefined extends RootStackParams[Name]
    ? [screen: Name, params?: RootStackParams[Name], options?: LinkOptions]
    : [screen: Name, params: RootStackParams[Name], options?: LinkOptions];
}[keyof RootStackParams];

/** Builds a control's `link` prop from the arguments that `navigation.navigate` takes. */
export function buildLink(...[screen, params, options]: LinkArguments): ScreenLink {
  return { screen, params, action: CommonActions.navigate(screen, params, options) } as ScreenLink;
}

/** The param that identifies the page, for each screen that links to other pages of its own kind. */
const ID_PARAMS: Partial<Record<string, string>> = { Game: "gameId", Player: "playerId" };

/** `navigate` would replace the params of a `route` of the same name, and Back would then skip it. */
export function resolveLink(link: ScreenLink, route: Route<string> | undefined): ScreenLink {
  const idParam = route && route.name === link.screen && ID_PARAMS[route.name];
  if (!idParam) return link;
  const getId = (params: object = {}): unknown => Reflect.get(params, idParam);
  if (getId(link.params) === getId(route.params)) return link;
  return { ...link, action: StackActions.push(route.name, link.params) };
}

export function buildProfileLink({
  type,
  id,
}: {
  type: "team" | "player";
  id: string;
}): ScreenLink {
  return type === "team"
    ? buildLink("Team", { teamId: id })
    : buildLink("Player", { playerId: id });
}

/** Links to a conference's table, for `season` or else the default one. */
export function buildStandingsLink(conferenceId: string, season?: number): ScreenLink {
  return buildLink(
    "Tabs",
    { screen: "Standings", params: { conferenceId, season } },
    { pop: true },
  );
}

/** Closes any pushed screens and selects the Scores tab. */
export const SCORES_LINK = buildLink("Tabs", { screen: "Scores" }, { pop: true });
