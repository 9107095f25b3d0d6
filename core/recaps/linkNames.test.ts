import { expect, test } from "vitest";

import { createNameLinker } from "./linkNames";

const linkNames = createNameLinker({
  players: [
    { playerId: "doe", name: "Sam Doe" },
    { playerId: "doe", name: "Sam Doe" },
    { playerId: "al", name: "Al Pérez" },
    { playerId: "ty", name: "Ty Pérez" },
    { playerId: "rice", name: "Ben Rice Jr." },
    { playerId: null, name: "Cy Moe" },
  ],
  gameTeams: [
    { id: "texas", name: "Texas", short: "Texas", nickname: "Longhorns" },
    { id: "miami-oh", name: "Miami (OH)", short: "Miami", nickname: null },
  ],
  otherTeams: [
    { id: "texas-tech", name: "Texas Tech" },
    { id: "rice-university", name: "Rice" },
    { id: "penn-st", name: "Penn St." },
  ],
});

function markLinks(paragraph) {
  return linkNames(paragraph)
    .map(({ text, target }) => (target ? `[${text}|${target.id}]` : text))
    .join("");
}

test.each([
  ["a player and both teams", "[Sam Doe|doe] led [Texas|texas] past [Miami (OH)|miami-oh]."],
  ["a surname and a nickname", "But [Doe|doe]'s homer saved the [Longhorns|texas]."],
  ["only a paragraph's first mention", "[Sam Doe|doe] pitched, and Doe homered."],
  ["no surname that two players share", "Pérez homered off [Ty Pérez|ty]."],
  ["no player without a page", "Cy Moe took the loss."],
  ["the longest name", "[Texas Tech|texas-tech] visits [Texas|texas] Friday."],
  ["a player rather than a team from another game", "[Rice|rice] doubled."],
  ["a name whose period ends the sentence", "They host [Penn St.|penn-st] Then they rest."],
  ["no part of a word", "Doerr and Doe-Smith walked."],
  ["no part of another name", "The coach Jay Doe praised the Texas Regional."],
])("links %s", (_name, expected) => {
  expect(markLinks(expected.replace(/\[(.*?)\|.*?\]/g, "$1"))).toBe(expected);
});
