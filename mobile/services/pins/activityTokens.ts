import type { ActivityProps } from "@chalkline/core/games/liveActivity";
import type { LiveActivity } from "expo-widgets";

import type { AppThunk } from "@/app/store";
import { liveActivitiesApi } from "@/slices/liveActivities";
import { activityRegistered, selectPins } from "@/slices/pins";

type Instance = LiveActivity<ActivityProps>;

const { registerActivity, unregisterActivity } = liveActivitiesApi.endpoints;

/** The native object stops observing its token once JavaScript no longer references it. */
const observedInstances = new Map<string, Instance>();

function sendToken(activityId: string, token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pin = selectPins(getState()).find(({ activity }) => activity?.id === activityId);
    if (!pin?.activity || pin.activity.registration?.token === token) return;
    const { game, activity } = pin;
    const { data } = await dispatch(
      registerActivity.initiate({ token, gameId: game.id, appearance: activity.appearance }),
    );
    if (data) dispatch(activityRegistered({ ...activity, registration: { token, ...data } }));
  };
}

/** Sends the current push token of `instance` unless the server has it, and each later token. */
export function registerActivityToken(instance: Instance): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const activityId = instance.getId();
    if (!observedInstances.has(activityId)) {
      observedInstances.set(activityId, instance);
      instance.addPushTokenListener(
        ({ pushToken }) => void dispatch(sendToken(activityId, pushToken)),
      );
    }
    const token = await instance.getPushToken();
    if (token) await dispatch(sendToken(activityId, token));
  };
}

/** Does not wait for the server, which also drops a token when APNs reports it as expired. */
export function unregisterActivityToken(instance: Instance): AppThunk<Promise<void>> {
  return async (dispatch) => {
    observedInstances.delete(instance.getId());
    const token = await instance.getPushToken();
    if (token) void dispatch(unregisterActivity.initiate(token));
  };
}
