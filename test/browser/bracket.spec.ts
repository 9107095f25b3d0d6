import { buildField, buildOpenerSnapshot, putField } from "../support/bracket";
import { buildSnapshot, postGames } from "../support/games";
import { storeBrowserSession } from "./accounts";
import { expect, swipeTouch, test } from "./fixtures";

const OPENING_DATE = "2025-06-13";
const OPENING_TIME = `${OPENING_DATE}T15:00:00-05:00`;
const BOX = [{ side: "away", type: "bat", name: "Al Roe", stats: { AB: 3, H: 1 } }];
const getLiveNode = (page) => page.getByRole("link", { name: /^Game 3,/ });

async function postLiveOpener(server, overrides) {
  const live = { status: "live", inning: 5, half: "top", box: BOX, ...overrides };
  await postGames(server, [buildOpenerSnapshot(3, OPENING_DATE, live)]);
}

async function openBracket(page, server) {
  await putField(server, buildField(OPENING_DATE));
  await postLiveOpener(server);
  await server.context.runPendingJobs();
  await page.goto("bracket");
  await expect(getLiveNode(page)).toBeInViewport({ ratio: 0.99 });
}

/** Resolves to the box of `locator` and its centre, once no animation moves it. */
async function measureSettled(locator) {
  await (await locator.elementHandle()).waitForElementState("stable");
  const box = await locator.boundingBox();
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

async function dragMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.mouse.up();
}

async function pinchIn(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const getFingers = (radius) => [
    { id: 0, x: x - radius, y },
    { id: 1, x: x + radius, y },
  ];
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getFingers(90),
  });
  for (let radius = 85; radius >= 45; radius -= 5) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: getFingers(radius),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

const INPUT_DEVICES = {
  mouse: {
    drag: dragMouse,
    zoomOut: (page) => page.mouse.wheel(0, 200),
    press: (page, { x, y }) => page.mouse.click(x, y),
  },
  touch: {
    drag: swipeTouch,
    zoomOut: pinchIn,
    press: (page, { x, y }) => page.touchscreen.tap(x, y),
  },
};

for (const [name, device] of Object.entries(INPUT_DEVICES)) {
  test.describe(`by ${name}`, () => {
    test.use({ hasTouch: name === "touch" });

    test("Acceptance check 10: after panning and zooming, a node opens Game on the Box tab", async ({
      page,
      server,
    }) => {
      await openBracket(page, server);
      const node = getLiveNode(page);
      const { center, width } = await measureSettled(node);

      await device.drag(page, center, { x: center.x, y: center.y + 60 });
      await device.zoomOut(page, center);
      await expect.poll(async () => (await node.boundingBox()).width).toBeLessThan(width * 0.9);
      await device.press(page, (await measureSettled(node)).center);

      await expect(page.getByRole("tab", { name: "Box", selected: true })).toBeVisible();
      await expect(page.getByText("Al Roe")).toBeVisible();
    });

    test("a drag that starts on a node pans and opens nothing", async ({ page, server }) => {
      await openBracket(page, server);
      const { center } = await measureSettled(getLiveNode(page));
      await device.drag(page, center, { x: center.x, y: center.y + 100 });
      const readNodeY = async () => (await measureSettled(getLiveNode(page))).center.y;
      await expect.poll(readNodeY).toBeGreaterThan(center.y + 50);
      await expect(page).toHaveURL(/bracket/);
    });
  });
}

test("the tree cannot be dragged out of sight", async ({ page, server }) => {
  await openBracket(page, server);
  for (let index = 0; index < 3; index++)
    await dragMouse(page, { x: 10, y: 200 }, { x: 380, y: 740 });
  await expect(page.getByLabel(/^Game 1,/)).toBeInViewport({ ratio: 0.99 });
});

test("fit to screen shows the first game and the last", async ({ page, server }) => {
  await openBracket(page, server);
  await page.getByRole("button", { name: "Fit to screen" }).click();
  await expect(page.getByLabel(/^Game 1,/)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByLabel(/^Finals Game 3,/)).toBeInViewport({ ratio: 0.99 });
});

test("the Tab key reaches the games in order and brings each into view", async ({
  page,
  server,
}) => {
  await openBracket(page, server);
  await page.getByLabel(/^Game 1,/).focus();
  for (let slot = 2; slot <= 14; slot++) {
    await page.keyboard.press("Tab");
    const node = page.getByLabel(new RegExp(`^Game ${slot},`));
    await expect(node).toBeFocused();
    await expect(node).toBeInViewport({ ratio: 0.99 });
  }
});

test("a live node's score refreshes by itself", async ({ page, server }) => {
  await page.clock.install({ time: OPENING_TIME });
  await openBracket(page, server);
  await postLiveOpener(server, { homeRuns: 8 });
  await page.clock.fastForward(20_000);
  await expect(getLiveNode(page)).toHaveAccessibleName(/UCLA 8/);
});

test("the scoreboard links to the bracket during the series", async ({ page, server }) => {
  await page.clock.install({ time: OPENING_TIME });
  await openBracket(page, server);
  await page.goto("");
  await page.getByRole("link", { name: /College World Series/ }).click();
  await expect(getLiveNode(page)).toBeVisible();
});

test("before the field is set, the last bracket played is offered", async ({ page, server }) => {
  await putField(server, buildField(OPENING_DATE));
  await postGames(server, [buildSnapshot({ date: "2026-03-01" })]);
  await page.goto("bracket");
  await expect(page.getByText("The field isn’t set yet")).toBeVisible();
  await page.getByRole("button", { name: "See the 2025 bracket" }).click();
  await expect(page.getByLabel(/^Game 1, Arizona/)).toBeVisible();
});

test("an admin replaces a team of an opener", async ({ page, server }) => {
  await page.clock.install({ time: OPENING_TIME });
  await putField(server, buildField(OPENING_DATE));
  await storeBrowserSession(page, server, "admin@example.com", { role: "admin" });
  await page.goto("admin/bracket");
  await page.getByRole("button", { name: /Arizona/ }).click();
  await page.getByLabel("Search teams").fill("vanderbilt");
  await page.getByText("Vanderbilt", { exact: true }).click();
  await page.getByRole("button", { name: "Save the field" }).click();
  await expect(page.getByText("The field is set.")).toBeVisible();
  expect((await server.getJson("/bracket?sport=baseball")).nodes[0].teamIds[0]).toBe(
    "baseball-vanderbilt",
  );
});
