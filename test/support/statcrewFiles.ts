const HOME_PLAYERS = `
  <player name="Doe, Sam" uni="21" gp="1" gs="1" spot="10" pos="p" class="4">
    <pitching appear="1" ip="2.1" h="3" er="1"/>
  </player>
  <player name="Al Pérez" uni="7" gp="1" gs="1" spot="1" pos="ss" class="JR">
    <hitting ab="2" h="1" hr="1" r="1" rbi="2"/><fielding po="1" a="2"/>
  </player>
  <player name="Ben Bench" uni="40" gp="0" spot="0"/>`;

export function buildHalfInning(sideCode, runCount, narratives) {
  const plays = narratives.map((text) => `<play><narrative text="${text}"/></play>`);
  return `<batting vh="${sideCode}">${plays.join("")}<innsummary r="${runCount}"/></batting>`;
}

function buildLineScore(scores) {
  const runs = scores.reduce((sum, score) => sum + (Number(score) || 0), 0);
  const innings = scores.map((score, index) => `<lineinn inn="${index + 1}" score="${score}"/>`);
  return `<linescore runs="${runs}" hits="3" errs="0">${innings.join("")}</linescore>`;
}

/** A small invented press-box file. `root`, `venue` and `status` are those elements' attributes. */
export function buildStatcrewFile({
  root = "",
  date = "3/1/2025",
  venue = 'start="1:00 PM" stadium="Test Field" schedinn="9" leaguegame="N"',
  awayName = "UC Davis",
  awayScores = [0, 0, 1],
  homeScores = [2, 0],
  homePlayers = HOME_PLAYERS,
  innings = [
    buildHalfInning("V", 0, ["Roe struck out."]) +
      buildHalfInning("H", 2, ["Poe walked.", "Pérez homered, 2 RBI; Poe scored."]),
  ],
  status = 'complete="N" inning="3" vh="V" b="1" s="2" outs="1" first="Roe" batter="Moe,Jo"',
} = {}) {
  const inningElements = innings.map(
    (halves, index) => `<inning number="${index + 1}">${halves}</inning>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<bsgame generated="12/31/2001" ${root}>
  <venue date="${date}" ${venue}/>
  <team vh="V" name="${awayName}">${buildLineScore(awayScores)}</team>
  <team vh="H" name="Texas">${buildLineScore(homeScores)}${homePlayers}</team>
  <plays>${inningElements.join("")}</plays>
  <status ${status}/>
</bsgame>`;
}
