/** Names beyond the directory's aliases, by slug. Each identifies one school, so sources may use them. */
const SPELLINGS = new Map(
  Object.entries({
    alabama: ["Bama"],
    "albany-ny": ["SUNY Albany", "University at Albany"],
    "am-corpus-chris": ["Corpus Christi", "A&M-CC"],
    army: ["West Point"],
    bakersfield: ["CS Bakersfield"],
    buffalo: ["University at Buffalo"],
    "cal-poly": ["Cal Poly SLO", "Cal Poly San Luis Obispo"],
    "cal-st-northridge": ["CS Northridge"],
    california: ["UC Berkeley", "Cal Berkeley"],
    charlotte: ["UNC Charlotte"],
    chattanooga: ["UT Chattanooga", "Tennessee-Chattanooga"],
    "east-tenn-st": ["East Tennessee"],
    "east-texas-am": ["Texas A&M-Commerce"],
    grambling: ["Grambling State"],
    "green-bay": ["Wisconsin-Green Bay", "UW-Green Bay"],
    hawaii: ["Hawaii-Manoa"],
    iupui: ["IU Indianapolis"],
    "la-lafayette": ["UL Lafayette", "Louisiana at Lafayette"],
    "long-island": ["LIU Brooklyn"],
    "miami-oh": ["Miami of Ohio", "Miami University"],
    "middle-tenn": ["Middle Tennessee State"],
    milwaukee: ["Wisconsin-Milwaukee", "UW-Milwaukee"],
    missouri: ["Mizzou"],
    "mt-st-marys": ["Mount St. Mary's (MD)"],
    navy: ["Naval Academy"],
    nebraska: ["Nebraska-Lincoln"],
    nevada: ["Nevada-Reno"],
    njit: ["New Jersey Institute of Technology"],
    "north-carolina": ["UNC Chapel Hill"],
    "sacramento-st": ["Sac State", "Cal State Sacramento"],
    "southeast-mo-st": ["SE Missouri"],
    "southern-ill": ["SIU Carbondale"],
    texas: ["UT Austin", "Texas at Austin"],
    "uc-davis": ["California-Davis"],
    "uc-irvine": ["California-Irvine"],
    "uc-riverside": ["California-Riverside"],
    "uc-san-diego": ["California-San Diego"],
    "uc-santa-barbara": ["California-Santa Barbara"],
    ucla: ["California-Los Angeles"],
    valparaiso: ["Valpo"],
    vanderbilt: ["Vandy"],
    vmi: ["Virginia Military"],
  }),
);

/** What fans call a team, by slug. Schools may share these, so only searches use them. */
const FAN_NAMES = new Map(
  Object.entries({
    alabama: ["Roll Tide"],
    "am-corpus-chris": ["TAMUCC"],
    arizona: ["Zona", "U of A"],
    arkansas: ["Hogs", "Omahogs"],
    "austin-peay": ["Govs"],
    byu: ["Cougs"],
    "cal-st-fullerton": ["Fullerton"],
    charlotte: ["Niners", "UNCC"],
    chattanooga: ["Moccasins"],
    cincinnati: ["Cincy"],
    "coastal-caro": ["Chants", "Coastal"],
    "east-tenn-st": ["Bucs"],
    "florida-st": ["Noles"],
    georgia: ["Dawgs"],
    gonzaga: ["Zags"],
    "grand-canyon": ["Antelopes"],
    hawaii: ["Bows", "Rainbow Wahine"],
    houston: ["Coogs"],
    "jacksonville-st": ["Jax State"],
    "kansas-st": ["K-State"],
    "la-lafayette": ["ULL"],
    "long-beach-st": ["Dirtbags", "CSULB"],
    massachusetts: ["Minutewomen"],
    mcneese: ["Cowgirls"],
    "miami-fl": ["Canes", "The U"],
    "michigan-st": ["MSU"],
    "middle-tenn": ["MTSU"],
    "mississippi-st": ["Diamond Dawgs", "Hail State", "MSU"],
    montana: ["Griz"],
    nevada: ["UNR"],
    "north-carolina-st": ["NCSU", "Pack"],
    "north-carolina": ["Diamond Heels"],
    "oklahoma-st": ["Pokes", "Cowgirls", "OK State", "OSU"],
    "oregon-st": ["Beavs", "OSU"],
    "prairie-view": ["PVAMU"],
    purdue: ["Boilers"],
    "san-francisco": ["USF"],
    "south-carolina": ["USC"],
    "south-dakota-st": ["Jacks"],
    "south-dakota": ["Yotes"],
    "southeastern-la": ["SLU"],
    "southern-utah": ["T-Birds"],
    "stephen-f-austin": ["Ladyjacks", "Jacks"],
    syracuse: ["Cuse"],
    tennessee: ["Vols", "Lady Vols", "UT"],
    "texas-am": ["TAMU", "Ags"],
    texas: ["Horns", "UT"],
    vanderbilt: ["Dores", "Vandy Boys"],
    villanova: ["Nova"],
    virginia: ["Hoos", "Wahoos", "Cavs"],
    "wake-forest": ["Deacs"],
    "washington-st": ["Wazzu", "Cougs"],
    washington: ["UDub", "UW"],
    "west-virginia": ["WVU"],
    "western-ky": ["Tops", "Toppers"],
  }),
);

interface NamedSchool {
  slug: string;
  name: string;
  aliases?: string[];
}

/** Lists every name that identifies a school. */
export function listSchoolNames({ slug, name, aliases = [] }: NamedSchool): string[] {
  return [name, slug, ...aliases, ...(SPELLINGS.get(slug) ?? [])];
}

export function listFanNames(slug: string): string[] {
  return FAN_NAMES.get(slug) ?? [];
}
