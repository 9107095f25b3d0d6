import { createTestStore } from "../../test/native/renderScreen";
import { buildArticle } from "../../test/support/editorialFixtures";
import { buildErrorReply, createFakeApi } from "../../test/support/fakeApi";
import { newsApi } from "./news";

const { getArticle, listArticles } = newsApi.endpoints;
const article = buildArticle({ id: "1" });

let fakeApi;
let store;

async function fetchQuery(endpoint, argument) {
  await store.dispatch(endpoint.initiate(argument, { forceRefetch: true }));
  await jest.advanceTimersByTimeAsync(100);
}

describe("a cached article that has been unpublished", () => {
  beforeEach(async () => {
    fakeApi = createFakeApi();
    store = createTestStore(fakeApi);
    fakeApi.setResponse("GET /news", { articles: [article], nextOffset: null });
    fakeApi.setResponse("GET /news/1", { article });
    await fetchQuery(listArticles);
    await fetchQuery(getArticle, "1");
    fakeApi.setResponse("GET /news/1", buildErrorReply(404, "Not found.", "not_found"));
  });

  test("does not return offline after its 404", async () => {
    await fetchQuery(getArticle, "1");
    fakeApi.setFailure("network");
    await fetchQuery(getArticle, "1");
    expect(getArticle.select("1")(store.getState()).data).toBeUndefined();
  });

  test("leaves the cached list after its 404", async () => {
    await fetchQuery(getArticle, "1");
    expect(listArticles.select()(store.getState()).data.pages[0].articles).toEqual([]);
  });

  test("is discarded once the list no longer holds it", async () => {
    fakeApi.setResponse("GET /news", { articles: [], nextOffset: null });
    await fetchQuery(listArticles);
    expect(getArticle.select("1")(store.getState()).data).toBeUndefined();
  });
});
