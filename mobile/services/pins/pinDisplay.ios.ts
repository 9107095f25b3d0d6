import {
  type ActivityProps,
  getDismissalDate,
  getStaleDate,
} from "@chalkline/core/games/liveActivity";
import type { ActivityAppearance } from "@chalkline/core/schemas/liveActivities";
import { buildScorebug } from "@chalkline/core/games/scorebug";
import { after, type LiveActivity, widgetsDirectory } from "expo-widgets";

import { BRAND } from "@/constants/theme";
import { reportError } from "@/services/crashReports";
import { buildGameUrl } from "@/services/links";
import { localizeLogo } from "@/services/logoFiles";
import { registerActivityToken, unregisterActivityToken } from "@/services/pins/activityTokens";
import { getPolledStaleDate } from "@/services/pins/staleness";
import type { PinDisplay } from "@/services/pins/types";
import { gamePinned, gameUnpinned, type Pin, type PinActivity, selectPins } from "@/slices/pins";
import { buildTeamBadge } from "@/utils/teamBadge";
import { gameActivity } from "@/widgets/GameActivity";

const COLORS = {
  background: BRAND.navy,
  text: BRAND.onNavy,
  secondaryText: BRAND.onNavySecondary,
  live: BRAND.live,
  accent: BRAND.gold,
};

/** expo-widgets reports the system setting only by throwing this from `start`. */
const DISABLED_ERROR_TEXT = "Live Activities are not supported";

/** An older response may be behind a push that the activity has received since. */
const MAX_RESPONSE_AGE_MS = 5000;

async function buildAppearance({ teams }: Pin): Promise<ActivityAppearance> {
  const [away, home] = await Promise.all([
    localizeLogo(buildTeamBadge(teams.away), widgetsDirectory),
    localizeLogo(buildTeamBadge(teams.home), widgetsDirectory),
  ]);
  return { away, home, colors: COLORS };
}

async function updateActivity(
  instance: LiveActivity<ActivityProps>,
  pin: Pin,
  activity: PinActivity,
): Promise<void> {
  const { game } = pin;
  const props = { ...activity.appearance, scorebug: buildScorebug(game) };
  if (game.status !== "live") return instance.end(after(getDismissalDate(game.updatedAt)), props);
  if (Date.now() - pin.fetchedAt > MAX_RESPONSE_AGE_MS) return;
  const staleDate = activity.registration?.isPushEnabled
    ? getStaleDate(game)
    : getPolledStaleDate(pin);
  return instance.update(props, staleDate);
}

/** Shows each pin as a live activity, on the lock screen and in the Dynamic Island. */
export const pinDisplay: PinDisplay = {
  maxPinCount: 3,

  startPin: (pin) => async (dispatch) => {
    const appearance = await buildAppearance(pin);
    const props = { ...appearance, scorebug: buildScorebug(pin.game) };
    let id: string;
    try {
      id = gameActivity.start(props, buildGameUrl(pin.game.id), getPolledStaleDate(pin)).getId();
    } catch (error) {
      if (!String(error).includes(DISABLED_ERROR_TEXT)) reportError(error);
      return "liveActivitiesDisabled";
    }
    dispatch(gamePinned({ ...pin, activity: { id, appearance } }));
    return "pinned";
  },

  syncPins: () => async (dispatch, getState) => {
    const pins = selectPins(getState());
    const instances = gameActivity.getInstances();

    // The user dismissed these activities, or they have ended.
    const instanceIds = instances.map((instance) => instance.getId());
    const closedPins = pins.filter(
      ({ activity }) => !activity || !instanceIds.includes(activity.id),
    );
    for (const { game } of closedPins) dispatch(gameUnpinned(game.id));

    await Promise.all(
      instances.map(async (instance) => {
        const pin = pins.find(({ activity }) => activity?.id === instance.getId());
        if (!pin?.activity) {
          await dispatch(unregisterActivityToken(instance));
          return instance.end("immediate");
        }
        await updateActivity(instance, pin, pin.activity);
        if (pin.game.status === "live") await dispatch(registerActivityToken(instance));
      }),
    );
  },
};
