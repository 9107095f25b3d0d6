import { listPlayWinProbabilities } from "@chalkline/core/forecast/playProbabilities";
import { completePitchSequence } from "@chalkline/core/plays/pitches";
import { listPlayRuns } from "@chalkline/core/plays/playRuns";
import { describePlays } from "@chalkline/core/plays/wording/describePlays";
import { findPlayBadge } from "@chalkline/core/plays/wording/playBadge";
import type { Play } from "@chalkline/core/schemas/plays";
import type { SettledGame } from "@chalkline/core/stats/settleGame";

export function listPlays({ game, events }: SettledGame, pregameProbability: number): Play[] {
  const probabilities = listPlayWinProbabilities(game, pregameProbability, events);
  const runCounts = listPlayRuns(events);
  const descriptions = describePlays(events);
  return events.map((event, index) => ({
    id: `${game.id}-${index + 1}`,
    gameId: game.id,
    seq: event.seq,
    inning: event.inning,
    half: event.half,
    text: event.text,
    homeRuns: event.homeRuns,
    awayRuns: event.awayRuns,
    outsBefore: event.outsBefore,
    basesBefore: event.basesBefore,
    batterId: event.batter?.playerId ?? null,
    pitcherId: event.pitcher?.playerId ?? null,
    result: event.result,
    homeWinProbability: probabilities[index] ?? null,
    kind: event.kind,
    description: descriptions[index] ?? [],
    badge: findPlayBadge(event),
    pitchSequence: event.plateAppearance && completePitchSequence(event.plateAppearance),
    runsScored: runCounts[index] ?? 0,
    outsAfter: event.outsAfter,
    basesAfter: event.basesAfter,
  }));
}
