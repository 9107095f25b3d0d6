const MAX_NAME_LENGTH = 50;

/** Words of a sentence. They must be lower-case, because "Call" and "To" are surnames. */
const PROSE_WORDS = "call|play|was|is|the|of|on|for|at|and|to|by|that|in|with|after|not|stands";
const REVIEW_WORDS =
  "[Rr]eview|[Cc]halleng(?:e[sd]?|ing)\\b|[Cc]alled|[Rr]ul(?:ed|ing)|[Oo]verturn|[Cc]onfirm|[Uu]pheld";
const NON_NAME_WORDS = new RegExp(
  `[#*:;!?]|(?:^| )(?:${PROSE_WORDS}|[Rr]unner|[Bb]atter|[Hh]itter)(?: |$)|\\b(?:${REVIEW_WORDS})`,
);

export function isPlausibleName(text: string): boolean {
  return text.length > 0 && text.length <= MAX_NAME_LENGTH && !NON_NAME_WORDS.test(text);
}

const MOUND_VISIT = /\b(?:visit(?:s|ed)?|(?:mound|defensive) (?:conference|meeting|trip))\b/i;

/** The word stems of what scorers write between plays, by subject. */
const NOTE_STEMS = {
  review: "review|challeng|overturn|upheld|confirm|stands|stood|revers|replay|call\\b|ruling",
  stoppage: "time ?out|conference|delay|resum|suspend|halt|restart|no play|injur|trainer",
  discipline: "eject|warn|violation|clock|umpire",
  weather: "weather|wind\\b|winds|rain\\b|lightning|sunny|cloud|overcast|skies|degrees|temp\\b",
  measurement: "mph|velo|feet|ft\\b|distance|launch|ev\\b",
  pitches:
    "count\\b|pitch of|first pitch|\\d-\\d pitch|foul ball|pickoff attempt|pitches|on \\d-\\d|foul tip|check swing",
  uniforms: "jersey|pants|uniform",
  commentary: "diving|sliding|leaping|barehand|deflect|shift|streak",
  schedule: "game (?:\\d|one|two)|series|doubleheader|postponed|mercy rule|run.rule",
  bookkeeping: "batter set to|attendance|pitching change|faced|earned\\b|indifference",
};
const NOTE = new RegExp(`(?:\\b|\\d)(?:${Object.values(NOTE_STEMS).join("|")})`, "i");
const EMPTY_TEXT = /^[\s./]*$/;

/** Classifies text that is not a play. Text on no known subject may have changed the state. */
export function classifyFreeText(text: string): "mound_visit" | "note" | "unreadable" {
  if (MOUND_VISIT.test(text)) return "mound_visit";
  return NOTE.test(text) || EMPTY_TEXT.test(text) ? "note" : "unreadable";
}
