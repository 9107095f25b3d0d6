import { groupBy } from "es-toolkit";

import { followTeam, listFollowedIds, unfollowTeam } from "../../support/accounts";
import { swipeTouch } from "../fixtures";
import { listControls } from "./listControls";

const TYPED_TEXTS = ["tex", "LSU", "7", "fan@example.com", "1. LSU", "<b>é</b>"];
/** These open a mail or calendar app, and the browser logs an error where none is installed. */
const EXTERNAL_APP_LABEL = /(Reply|Subscribe)$/;
const POLL_INTERVAL_MS = 20_000;

/** Returns a function that takes one random step in `page`, and resolves to its description. */
export function createWalker({ page, server, email, teamIds, random }) {
  const tappedLabels = new Set();
  const pickItem = (items) => random.helpers.arrayElement(items);

  /** Picks a kind of control, then one of that kind, preferring those not yet tapped. */
  async function pickControl() {
    const pageControls = await page.evaluate(listControls);
    const appControls = pageControls.filter(({ label }) => !EXTERNAL_APP_LABEL.test(label));
    const groups = Object.values(groupBy(appControls, ({ kind }) => kind));
    if (groups.length === 0) return null;
    const choices = groups.map((controls) => {
      const untapped = controls.filter(({ label }) => !tappedLabels.has(label));
      return untapped.length > 0 ? { weight: 2, value: untapped } : { weight: 1, value: controls };
    });
    return pickItem(random.helpers.weightedArrayElement(choices));
  }

  async function tapControl() {
    const control = await pickControl();
    if (!control) return "find no control";
    tappedLabels.add(control.label);
    await page.touchscreen.tap(control.x, control.y);
    if (control.isTextField) await page.keyboard.insertText(pickItem(TYPED_TEXTS));
    return `tap "${control.label}"`;
  }

  async function swipeControl() {
    const control = await pickControl();
    if (!control) return "find no control";
    const [startX, endX] = random.helpers.shuffle([60, 330]);
    await swipeTouch(page, { x: startX, y: control.y }, { x: endX, y: control.y }, 4);
    return `swipe "${control.label}" from x=${startX}`;
  }

  async function scrollPage() {
    const distance = pickItem([-3000, -500, 500, 1000]);
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, distance);
    return `scroll by ${distance}`;
  }

  async function canGoBack() {
    const previousUrl = await page.evaluate(
      () => navigation.entries()[navigation.currentEntry.index - 1]?.url,
    );
    return previousUrl?.includes("/app");
  }

  async function goBack() {
    if (!(await canGoBack())) return tapControl();
    await page.goBack();
    return "go back";
  }

  /** Without this the walk would spend most of its steps deep in the stack. */
  async function switchTab() {
    const tabs = page.getByRole("tablist", { name: "Sections", exact: true }).getByRole("tab");
    const isDialogOpen = () => page.locator("[aria-modal=true]").first().isVisible();
    while (!(await isDialogOpen()) && (await tabs.count()) === 0 && (await canGoBack())) {
      await page.goBack();
    }
    // Read in one call, because the previous step may still cover the tab bar with a screen.
    const targets = await tabs.evaluateAll((elements) =>
      elements.map((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        return { x: left + width / 2, y: top + height / 2, label: element.ariaLabel };
      }),
    );
    if ((await isDialogOpen()) || targets.length === 0) return tapControl();
    const { x, y, label } = pickItem(targets);
    await page.touchscreen.tap(x, y);
    return `switch to the ${label} tab`;
  }

  async function advanceClock() {
    await page.clock.fastForward(POLL_INTERVAL_MS);
    return "advance to the next poll";
  }

  async function toggleFollowOnOtherDevice() {
    // An earlier step may have deleted the account.
    const { token } = await server.createSession(email, "admin");
    const followedIds = await listFollowedIds(server, token);
    const followedTeamIds = teamIds.filter((id) => followedIds.includes(id));
    const isUnfollow = followedTeamIds.length > 0 && random.datatype.boolean();
    const teamId = pickItem(isUnfollow ? followedTeamIds : teamIds);
    await (isUnfollow ? unfollowTeam : followTeam)(server, token, teamId);
    return `${isUnfollow ? "unfollow" : "follow"} ${teamId} on another device`;
  }

  const actions = [
    { weight: 64, value: tapControl },
    { weight: 4, value: swipeControl },
    { weight: 8, value: scrollPage },
    { weight: 6, value: goBack },
    { weight: 8, value: switchTab },
    { weight: 6, value: advanceClock },
    { weight: 4, value: toggleFollowOnOtherDevice },
  ];
  return () => random.helpers.weightedArrayElement(actions)();
}
