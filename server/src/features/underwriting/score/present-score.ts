import type { Advice } from '@agri/core/contract/credit-score';
import type { Language } from '@agri/core/locales/languages';
import type { Day } from '@agri/core/rules/dates';
import { FACTORS, MOST_POINTS } from '@agri/core/rules/score/factors';
import type { ScoreInputs } from '@agri/core/rules/score/inputs';
import type { OfferShortfall } from '@agri/core/rules/score/offer';
import { reasonsFor } from '@agri/core/rules/score/reasons';
import { missingForScore, RULE_VERSION, scoreOf } from '@agri/core/rules/score/score';
import { say } from '../../../base/words';

export function presentShortfall(language: Language, { code, figures }: OfferShortfall): Advice {
  return {
    code,
    title: say(language, `underwriting.shortfalls.${code}.title`, figures),
    next_step: say(language, `underwriting.shortfalls.${code}.step`, figures),
  };
}

export function presentScore(language: Language, inputs: ScoreInputs, scored_on: Day) {
  const result = scoreOf(inputs);
  return {
    score: result?.score ?? null,
    band: result?.band ?? null,
    uncapped: result?.uncapped ?? null,
    factors: result
      ? FACTORS.map((factor) => ({ factor, points: result.points[factor], most: MOST_POINTS[factor] }))
      : [],
    reasons: (result ? reasonsFor(inputs, result) : []).map(({ code, figures, points_missed }) => ({
      code,
      points_missed,
      title: say(language, `underwriting.reasons.${code}.title`, figures),
      next_step: say(language, `underwriting.reasons.${code}.step`, figures),
    })),
    missing: missingForScore(inputs).map((shortfall) => presentShortfall(language, shortfall)),
    scored_on,
    rule_version: RULE_VERSION,
  };
}
