import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { navigationRef } from "@/app/navigationRef";
import { STACK_SCREENS } from "@/app/screenRegistry";
import { deviceStateChanged } from "@/slices/device";
import { signedIn } from "@/slices/session";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { buildAdminRecap, buildArticle } from "../../../test/support/editorialFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";
import { AdminArticleScreen } from "./AdminArticleScreen";
import { AdminNewsScreen } from "./AdminNewsScreen";
import { AdminRecapScreen } from "./AdminRecapScreen";
import { AdminRecapsScreen } from "./AdminRecapsScreen";
import { AdminScreen } from "./AdminScreen";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

function renderSignedIn(Component, { role = "admin", responses = {}, params } = {}) {
  const fakeApi = createFakeApi();
  for (const [route, response] of Object.entries(responses)) fakeApi.setResponse(route, response);
  const actions = [signedIn({ id: "user-1", email: "sam@example.com", role, theme: "system" })];
  return renderScreen(Component, { fakeApi, params, actions });
}

test("a fan is denied access, and requests no admin data", async () => {
  const { fakeApi } = renderSignedIn(AdminNewsScreen, { role: "fan" });
  await screen.findByText("Admins only");
  expect(fakeApi.requests).toEqual([]);
});

test("the admin home links to every admin screen that needs no id", async () => {
  const { getCurrentRoute } = renderSignedIn(AdminScreen);
  const [, ...rows] = await screen.findAllByRole("button");
  const openedRoutes = rows.map((row) => {
    fireEvent.press(row);
    const { name } = getCurrentRoute();
    act(() => navigationRef.goBack());
    return name;
  });
  const expectedRoutes = Object.entries(STACK_SCREENS)
    .filter(([, { path }]) => /^admin\/[^:]+$/.test(path))
    .map(([name]) => name)
    // These open from Games and from Feed keys.
    .filter((name) => name !== "AdminNewGame" && name !== "AdminNewFeedKey");
  expect(openedRoutes.sort()).toEqual(expectedRoutes.sort());
});

test("the admin home counts the feedback that is waiting", async () => {
  const entry = {
    text: "Add fall ball.",
    createdAt: "2025-03-01T18:00:00Z",
    email: null,
    status: "open",
  };
  const feedback = [1, 2].map((id) => ({ ...entry, id }));
  const responses = { "GET /admin/feedback": { feedback, nextOffset: null } };
  renderSignedIn(AdminScreen, { responses });
  expect(await screen.findByText("2 new")).toBeOnTheScreen();
});

test("the admin home shows the offline banner", async () => {
  const responses = {
    "GET /admin/feeds": {
      checkedAt: "2025-03-01T18:00:00Z",
      isNationalFeedEnabled: true,
      sources: [],
      reads: [],
      silentGames: [buildGame()],
      overdueGames: [],
    },
  };
  const { store } = renderSignedIn(AdminScreen, { responses });
  await screen.findByText("1 silent");
  act(() => store.dispatch(deviceStateChanged({ isOnline: false })));
  expect(await screen.findByText(/^Offline – updated/)).toBeOnTheScreen();
});

test("an article's row opens its editor", async () => {
  const article = buildArticle();
  const responses = { "GET /admin/news": { articles: [article], nextOffset: null } };
  const { getCurrentRoute } = renderSignedIn(AdminNewsScreen, { responses });
  fireEvent.press(await screen.findByText(article.title));
  expect(getCurrentRoute()).toMatchObject({ name: "AdminArticle", params: { articleId: "1" } });
});

test("publishing an empty article shows each field's error and sends nothing", async () => {
  const { fakeApi } = renderSignedIn(AdminArticleScreen);
  fireEvent.press(await screen.findByText("Publish"));
  expect(screen.getByText("Write a headline.")).toBeOnTheScreen();
  expect(screen.getByText("Write the story before publishing it.")).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

test("text typed while a picture uploads is kept", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ base64: "AAAA" }] });
  renderSignedIn(AdminArticleScreen, {
    responses: { "POST /admin/news/images": { imageId: "image-1" } },
  });
  fireEvent.press(await screen.findByText("Add picture"));
  fireEvent.changeText(screen.getByLabelText("Story"), "Typed meanwhile.");
  await screen.findByLabelText("Remove picture");
  expect(screen.getByLabelText("Story")).toHaveDisplayValue("Typed meanwhile.");
});

test("the Needs review filter lists flagged recaps alone", async () => {
  const listRecaps = ({ query }) => ({
    recaps: query.state === "flagged" ? [] : [buildAdminRecap()],
    nextOffset: null,
  });
  renderSignedIn(AdminRecapsScreen, { responses: { "GET /admin/recaps": listRecaps } });
  await screen.findByText("Texas edges LSU 2-1");
  fireEvent.press(screen.getByText("Needs review"));
  expect(await screen.findByText("No recaps match")).toBeOnTheScreen();
});

test("marking a flagged recap as reviewed saves its text unchanged", async () => {
  const recap = buildAdminRecap({
    editedAt: "2025-03-02T01:00:00Z",
    needsReview: true,
    version: 3,
  });
  const { fakeApi } = renderSignedIn(AdminRecapScreen, {
    params: { gameId: "game-1" },
    responses: { "GET /admin/recaps/game-1": { recap }, "PUT /admin/recaps/game-1": { recap } },
  });
  fireEvent.press(await screen.findByText("Mark as reviewed"));
  await screen.findByText("Recap saved");
  const { body } = fakeApi.requests.find(({ method }) => method === "PUT");
  expect(body).toEqual({ title: recap.title, body: recap.body, version: 3 });
});
