const MAX_NAME_LENGTH = 50;

/** Case matters: "Call" and "To" are surnames. */
const NON_NAME_WORDS =
  /[#*:;!?]|(?:^| )(?:call|play|was|is|the|of|on|for|at|and|to|by|that|in|with|after|not)(?: |$)|\b(?:[Rr]eview|[Cc]halleng(?:e[sd]?|ing)\b|[Cc]alled|[Rr]ul(?:ed|ing)|[Oo]verturn|[Cc]onfirm|[Uu]pheld|stands)|^(?:[Rr]unner|[Bb]atter|Play|Previous)$|\b(?:runner|batter)\b/;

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
  pitches: "count\\b|pitch of|first pitch|\\d-\\d pitch|foul ball|pickoff attempt|pitches",
  bookkeeping: "batter set to|attendance|pitching change",
};
const NOTE = new RegExp(`(?:\\b|\\d)(?:${Object.values(NOTE_STEMS).join("|")})`, "i");

/** Classifies text that is not a play. Text on no known subject may have changed the state. */
export function classifyFreeText(text: string): "mound_visit" | "note" | "unreadable" {
  if (MOUND_VISIT.test(text)) return "mound_visit";
  return NOTE.test(text) ? "note" : "unreadable";
}
