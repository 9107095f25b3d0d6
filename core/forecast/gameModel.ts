import { RUN_RULES, type Sport } from "../games/sports";
import type { Bases, Half } from "../schemas/games";
import { FORECAST_PARAMETERS } from "./parameters";
import { calculateRunDistribution, type Outs, type RunDistribution } from "./runDistribution";

/** A larger lead counts as this many runs. */
const MAX_LEAD = 20;
const EMPTY_BASES: Bases = [false, false, false];

/** The state of a game between two pitches. */
export interface GameState {
  inning: number;
  half: Half;
  /** The home side's runs minus the visitors'. */
  homeLead: number;
  /** 3 once the half inning has ended. Null if unknown. */
  outs: number | null;
  bases: Bases | null;
}

export const INITIAL_STATE: GameState = {
  inning: 1,
  half: "top",
  homeLead: 0,
  outs: 0,
  bases: EMPTY_BASES,
};

/** A map key: three decimal digits, in which 9 stands for unknown. */
function encodeSituation(half: Half, outs: Outs | null, bases: Bases | null): number {
  const baseBits = bases ? Number(bases[0]) + 2 * Number(bases[1]) + 4 * Number(bases[2]) : 9;
  return 100 * Number(half === "top") + 10 * (outs ?? 9) + baseBits;
}

/** One matchup as a Markov chain over half innings. It memoizes the states that it has evaluated. */
export class GameModel {
  private readonly distributions = new Map<number, RunDistribution>();
  /** The results of `evaluateHalfInningEnd`, by inning, half and lead. */
  private readonly endProbabilities = new Map<number, number>();

  constructor(
    private readonly sport: Sport,
    private readonly scheduledInnings: number,
    private readonly homeAdvantage: number,
  ) {}

  /** The exact probability of a home win from `state`, which is 0 or 1 if the game is over. */
  evaluateState({ inning, half, homeLead, outs, bases }: GameState): number {
    // All extra innings are alike.
    const modelInning = Math.min(inning, this.scheduledInnings);
    if (outs !== null && outs >= 3) return this.evaluateHalfInningEnd(modelInning, half, homeLead);
    const sign = half === "top" ? -1 : 1;
    return this.getRunDistribution(half, outs as Outs | null, bases).reduce(
      (total, probability, runs) =>
        total + probability * this.evaluateHalfInningEnd(modelInning, half, homeLead + sign * runs),
      0,
    );
  }

  private getRunDistribution(half: Half, outs: Outs | null, bases: Bases | null): RunDistribution {
    const key = encodeSituation(half, outs, bases);
    let distribution = this.distributions.get(key);
    if (!distribution) {
      const advantage = half === "top" ? -this.homeAdvantage : this.homeAdvantage;
      const { scoring } = FORECAST_PARAMETERS[this.sport];
      distribution = calculateRunDistribution(scoring, advantage, outs, bases);
      this.distributions.set(key, distribution);
    }
    return distribution;
  }

  private evaluateHalfInningEnd(inning: number, half: Half, homeLead: number): number {
    const lead = Math.min(Math.max(homeLead, -MAX_LEAD), MAX_LEAD);
    const key = (inning * 2 + Number(half === "bottom")) * (2 * MAX_LEAD + 1) + lead;
    let probability = this.endProbabilities.get(key);
    if (probability === undefined) {
      probability = this.applyEndingRules(inning, half, lead);
      this.endProbabilities.set(key, probability);
    }
    return probability;
  }

  private applyEndingRules(inning: number, half: Half, homeLead: number): number {
    const runRule = RUN_RULES[this.sport];
    const isLastInning = inning === this.scheduledInnings;
    const runRuleLead = inning >= runRule.inning ? runRule.margin : Infinity;
    const decisiveLead = isLastInning ? 1 : runRuleLead;
    if (homeLead >= decisiveLead) return 1;
    if (half === "top") {
      return this.evaluateState({ ...INITIAL_STATE, inning, half: "bottom", homeLead });
    }
    if (homeLead <= -decisiveLead) return 0;
    if (isLastInning) return this.evaluateExtraInnings();
    return this.evaluateState({ ...INITIAL_STATE, inning: inning + 1, homeLead });
  }

  /** The home side's share of the innings in which one side outscores the other. */
  private evaluateExtraInnings(): number {
    let homeWins = 0;
    let awayWins = 0;
    this.getRunDistribution("top", 0, EMPTY_BASES).forEach((awayProbability, awayRuns) => {
      this.getRunDistribution("bottom", 0, EMPTY_BASES).forEach((homeProbability, homeRuns) => {
        if (homeRuns > awayRuns) homeWins += awayProbability * homeProbability;
        if (homeRuns < awayRuns) awayWins += awayProbability * homeProbability;
      });
    });
    return homeWins / (homeWins + awayWins);
  }
}
