import { buildSearchTerms, createScorer } from "./nameSearch";

/** Each row holds the names of one conference, current and former. */
const CONFERENCE_NAMES = [
  ["ACC", "Atlantic Coast"],
  ["America East", "AEC"],
  ["ASUN", "Atlantic Sun", "A-Sun"],
  ["Atlantic 10", "Atlantic Ten", "A-10"],
  ["Big 12", "Big Twelve", "Big XII"],
  ["Big Ten", "Big 10", "B1G"],
  ["CAA", "Coastal Athletic Association", "Colonial Athletic Association"],
  ["CUSA", "Conference USA", "C-USA"],
  ["Independent", "Independents"],
  ["MAAC", "Metro", "Metro Atlantic Athletic"],
  ["MAC", "Mid-American"],
  ["MEAC", "Mid-Eastern Athletic"],
  ["Mountain West", "MWC"],
  ["MVC", "Missouri Valley"],
  ["NEC", "Northeast"],
  ["OVC", "Ohio Valley"],
  ["Pac-12", "Pac Twelve", "Pacific-12"],
  ["SEC", "Southeastern"],
  ["SoCon", "Southern"],
  ["Southland", "SLC"],
  ["Sun Belt", "SBC"],
  ["SWAC", "Southwestern Athletic"],
  ["The American", "American", "American Athletic", "AAC"],
  ["WAC", "UAC", "Western Athletic", "United Athletic"],
  ["WCC", "West Coast"],
];

/** The conferences that match `searchText`, best match first. Equal matches keep their order. */
export function searchConferences<Candidate extends { name: string }>(
  conferences: readonly Candidate[],
  searchText: string,
): Candidate[] {
  const scoreTerms = createScorer(searchText);
  return conferences
    .map((conference) => {
      const names = CONFERENCE_NAMES.find((row) => row.includes(conference.name));
      return { conference, score: scoreTerms(buildSearchTerms(names ?? [conference.name])) };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ conference }) => conference);
}
