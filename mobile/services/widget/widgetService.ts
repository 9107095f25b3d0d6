import type { AppStore, RootState } from "@/app/store";
import { watchStore } from "@/services/watchStore";
import { widgetDisplay } from "@/services/widget/widgetDisplay";
import { loadWidgetContent, selectWidgetContent, selectWidgetSports } from "@/slices/widget";
import { createTaskQueue } from "@/utils/taskQueue";
import { UNLOADED_CONTENT } from "@/widgets/widgetContent";

/** Drawing waits for logos, so without a queue older content could be drawn last. */
const enqueueTask = createTaskQueue();

function drawWidget(store: AppStore): Promise<void> {
  return enqueueTask(async () => {
    const content = selectWidgetContent(store.getState());
    if (content) await widgetDisplay?.showContent(content);
  });
}

function clearWidget(): Promise<void> {
  return enqueueTask(async () => widgetDisplay?.showContent(UNLOADED_CONTENT));
}

export async function refreshWidget(store: AppStore): Promise<void> {
  await store.dispatch(loadWidgetContent());
  await drawWidget(store);
}

/** After a change to one of these, the cache may lack a current scoreboard that the widget needs. */
function selectRefreshTriggers(state: RootState): unknown[] {
  const { isForeground, isOnline } = state.device;
  return [isForeground, isOnline, state.session.user?.id, ...selectWidgetSports(state)];
}

/** Redraws the widget whenever the app receives one of its scoreboards, or the follows change. */
export function startWidget(store: AppStore): void {
  if (widgetDisplay === null) return;
  // After a sign-out without a connection, no refresh would replace that account's games.
  watchStore(
    store,
    (state) => state.session.ownerId,
    (_ownerId, previousOwnerId) => previousOwnerId !== null && clearWidget(),
  );
  watchStore(store, selectWidgetContent, () => drawWidget(store));
  watchStore(store, selectRefreshTriggers, () => refreshWidget(store));
  void refreshWidget(store);
}
