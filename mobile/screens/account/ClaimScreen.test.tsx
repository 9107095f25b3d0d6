import { fireEvent, screen } from "@testing-library/react-native";

import { claimReceived, signedIn } from "@/slices/session";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildErrorReply, createFakeApi } from "../../../test/support/fakeApi";
import { buildPlayer } from "../../../test/support/seasonFixtures";
import { AdminClaimsScreen } from "../admin/AdminClaimsScreen";
import { ClaimScreen } from "./ClaimScreen";

const USER = { id: "1", email: "sam@example.com", role: "fan" };
const CLAIM = {
  id: "c1",
  playerId: "7",
  playerName: "Sam Doe",
  schoolEmail: "sam@utexas.edu",
  status: "pending",
  reason: null,
  updatedAt: "2025-03-01T12:00:00Z",
};

function renderClaimScreen(actions) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /players/7", {
    player: buildPlayer({ id: "7", name: "Sam Doe" }),
    seasons: [],
    gameLog: [],
  });
  return renderScreen(ClaimScreen, { params: { playerId: "7" }, fakeApi, actions });
}

test("a guest is asked to sign in", async () => {
  renderClaimScreen([]);
  expect(await screen.findByText("Sign in to claim your profile")).toBeOnTheScreen();
});

test("a rejected claim shows the server's reason", async () => {
  const { fakeApi } = renderClaimScreen([signedIn(USER)]);
  fakeApi.setResponse("POST /claims", buildErrorReply(409, "This player is already verified."));
  fireEvent.changeText(await screen.findByLabelText("School email"), "sam@utexas.edu");
  fireEvent.press(screen.getByText("Send code"));
  expect(await screen.findByText("This player is already verified.")).toBeOnTheScreen();
});

test("a rejected claim shows its reason and can be made again", async () => {
  renderClaimScreen([
    signedIn(USER),
    claimReceived({ ...CLAIM, status: "rejected", reason: "Wrong school." }),
  ]);
  expect(await screen.findByText("Wrong school.")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Claim again"));
  expect(screen.getByDisplayValue("sam@utexas.edu")).toBeOnTheScreen();
});

test("the admins' queue warns of an address from another school", async () => {
  const fakeApi = createFakeApi();
  const claims = [
    {
      ...CLAIM,
      teamId: "baseball-texas",
      teamName: "Texas",
      accountEmail: USER.email,
      schoolDomain: "lsu.edu",
      matchesSchoolDomain: false,
    },
  ];
  fakeApi.setResponse("GET /admin/claims", { claims, nextOffset: null });
  renderScreen(AdminClaimsScreen, { fakeApi, actions: [signedIn({ ...USER, role: "admin" })] });
  expect(await screen.findByText("Doesn’t match the school’s domain, lsu.edu.")).toBeOnTheScreen();
});
