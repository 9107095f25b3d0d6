/** Joins the `details` that are present, as in "#21 · P · Jr.". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
