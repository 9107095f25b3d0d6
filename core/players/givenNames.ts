/** Each row holds forms of one given name that do not share their first three letters. */
const NICKNAME_GROUPS = [
  "alexander alex xander zander",
  "alexandra alexandria alexis alexa alex ali allie ally lexi lexie",
  "amanda mandy",
  "andrew andy drew",
  "anthony tony",
  "abigail abby abbie abbey",
  "charles charlie chuck",
  "edward eduardo eddie eddy ted teddy",
  "elizabeth liz lizzie lizzy libby beth betsy ellie",
  "eleanor ellie nora",
  "henry hank",
  "isabella isabel isabelle izzy izzie bella",
  "jacob jake",
  "james jim jimmy",
  "john johnny jack",
  "jonathan johnny",
  "joseph joe joey",
  "katherine kathryn catherine kate katie",
  "margaret maggie meg",
  "michael mike mikey",
  "nicholas nicolas nicole nick nik nikki",
  "olivia liv livvy livy",
  "rebecca becca becky",
  "robert rob robbie bob bobby",
  "thomas tom tommy",
  "theodore ted teddy",
  "victoria tori",
  "william will bill billy liam",
].map((group) => new Set(group.split(" ")));

/** The ending that turns the start of a name into a nickname: "Sam-my", "Mad-die", "Nat-e". */
const NICKNAME_ENDING = /(?<=...)(?:ie|ey|[eiyhk])$/;

function isNicknameOf(nickname: string, name: string): boolean {
  const stem = nickname.replace(NICKNAME_ENDING, "").replace(/(?<=..)(.)\1$/, "$1");
  return name.startsWith(stem) || (nickname.length > 3 && name.endsWith(nickname));
}

/** Whether one person may go by both given names, which are search keys. */
export function areGivenNameVariants(first: string, second: string): boolean {
  return (
    isNicknameOf(first, second) ||
    isNicknameOf(second, first) ||
    NICKNAME_GROUPS.some((group) => group.has(first) && group.has(second))
  );
}
