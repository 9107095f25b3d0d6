export type School = [
  slug: string,
  name: string,
  nickname: string | null,
  abbreviation: string,
  eduDomain: string | null,
  colors: string[],
  exceptions?: {
    /** The name on a scoreboard, where it differs from `name`. */
    short?: string;
    /** Set where the school fields a Division I team in one sport only. */
    only?: "baseball" | "softball";
    /** Set where softball plays in another conference than baseball. */
    softballConference?: string;
    aliases?: string[];
  },
];

export type SchoolsByConference = Record<string, School[]>;
