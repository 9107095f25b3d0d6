import { capitalize } from "es-toolkit";

/** Three or more capitals are a shouted name, unless they are the suffix "III". */
const UPPER_CASE_WORD = /(?!III\b)\p{Lu}{3,}/gu;

/** Tidies the forms that scorers type: "J DOE" and "DoeJ" are both "J. Doe". */
export function formatPlayerName(firstName: string, lastName: string): string {
  return `${firstName} ${lastName}`
    .trim()
    .replace(/^(\p{Lu}\p{Ll}{2,})(\p{Lu})$/u, "$2 $1")
    .replace(/^(\p{Lu}) /u, "$1. ")
    .replace(UPPER_CASE_WORD, (word) => capitalize(word));
}
