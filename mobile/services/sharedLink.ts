export interface SharedLink {
  text: string;
  url: string;
}

/** "copied" means that there is no share sheet, and the link went to the clipboard. */
export type ShareOutcome = "presented" | "copied";
