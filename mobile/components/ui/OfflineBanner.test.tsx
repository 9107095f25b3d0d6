import { formatUpdateTime } from "@chalkline/core/format/dates";
import { STALE_SECONDS_HEADER } from "@chalkline/core/schemas/headers";
import { act, render, screen } from "@testing-library/react-native";

import { AppProviders } from "@/app/AppProviders";
import { createAppStore } from "@/app/store";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Text } from "@/components/ui/Text";
import { api } from "@/slices/api";
import { useGetGameDatesQuery } from "@/slices/games";

import { createFakeHttpClient } from "../../../test/native/renderScreen";
import { createFakeApi } from "../../../test/support/fakeApi";

function GameDates() {
  const query = useGetGameDatesQuery("baseball");
  return (
    <>
      <OfflineBanner query={query} />
      <Text>{query.currentData?.dates.join()}</Text>
    </>
  );
}

/** Renders with a first response that has been stale for `staleSeconds`. Later ones are current. */
async function renderStaleResponse(staleSeconds) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /games/dates", { dates: ["2025-03-01"] });
  const httpClient = createFakeHttpClient(fakeApi);
  const interceptorId = httpClient.interceptors.response.use((response) => ({
    ...response,
    headers: { [STALE_SECONDS_HEADER]: String(staleSeconds) },
  }));
  const store = createAppStore(httpClient);
  render(
    <AppProviders store={store}>
      <GameDates />
    </AppProviders>,
  );
  await screen.findByText("2025-03-01");
  httpClient.interceptors.response.eject(interceptorId);
  return { store, fakeApi };
}

test("a stale response shows under the banner, with the time when it was last current", async () => {
  // Just after the start of a minute, so that the test's duration cannot change the time shown.
  const currentTime = new Date(Date.now() - 3_600_000).setSeconds(2);
  await renderStaleResponse(Math.floor((Date.now() - currentTime) / 1000));
  const bannerText = `Offline – updated ${formatUpdateTime(currentTime, Date.now())}`;
  expect(screen.getByText(bannerText)).toBeOnTheScreen();
});

test("the next current response removes the banner", async () => {
  const { store, fakeApi } = await renderStaleResponse(60);
  fakeApi.setResponse("GET /games/dates", { dates: ["2025-03-02"] });
  act(() => void store.dispatch(api.util.invalidateTags(["Games"])));
  await screen.findByText("2025-03-02");
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
