import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { NewsSection } from "@/components/news/NewsSection";

import { renderScreen } from "../../test/native/renderScreen";
import { buildArticle } from "../../test/support/editorialFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { ArticleScreen } from "./ArticleScreen";
import { NewsScreen } from "./NewsScreen";

function renderWithResponse(Component, route, response, params) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse(route, response);
  return renderScreen(Component, { fakeApi, params });
}

test("a news card opens its article", async () => {
  const article = buildArticle();
  const { getCurrentRoute } = renderWithResponse(NewsScreen, "GET /news", {
    articles: [article],
    nextOffset: null,
  });
  fireEvent.press(await screen.findByText(article.title));
  expect(getCurrentRoute()).toMatchObject({ name: "Article", params: { articleId: article.id } });
});

test("Show more loads the next page", async () => {
  renderWithResponse(NewsScreen, "GET /news", ({ query: { offset } }) => ({
    articles: [buildArticle({ id: offset, title: `From ${offset}` })],
    nextOffset: offset === "0" ? 20 : null,
  }));
  fireEvent.press(await screen.findByText("Show more"));
  expect(await screen.findByText("From 20")).toBeOnTheScreen();
});

test("the news section is hidden when there are no articles", async () => {
  const { store } = renderWithResponse(NewsSection, "GET /news", {
    articles: [],
    nextOffset: null,
  });
  await waitFor(() =>
    expect(Object.values(store.getState().api.queries)).toMatchObject([{ status: "fulfilled" }]),
  );
  expect(screen.queryByText("News")).toBeNull();
});

test("a link in an article opens in the browser", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const article = buildArticle({ body: "See [the poll](https://example.com/poll)." });
  renderWithResponse(ArticleScreen, "GET /news/1", { article }, { articleId: "1" });
  fireEvent.press(await screen.findByRole("link", { name: "the poll" }));
  expect(openUrl).toHaveBeenCalledWith("https://example.com/poll");
});
