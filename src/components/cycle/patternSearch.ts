import { hasSameDays } from '../../domain/cycles';
import { getShiftKind } from '../../domain/segments';
import type { ShiftType } from '../../domain/types';
import { PATTERNS, type Pattern } from './patterns';

/** Separates digits from letters and drops punctuation, so that "4on4off" equals "4 on, 4 off". */
function splitIntoTerms(text: string): string[] {
  return text.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
}

/** Lower is better: the phrase in the name, the phrase anywhere, then every word in any order. */
function getMatchRank({ name, description, keywords }: Pattern, queryTerms: string[]) {
  const joinTerms = (text: string) => ` ${splitIntoTerms(text).join(' ')}`;
  const phrase = ` ${queryTerms.join(' ')}`;
  const fullText = joinTerms(`${name} ${description} ${keywords}`);

  if (joinTerms(name).includes(phrase)) return 0;
  if (fullText.includes(phrase)) return 1;
  // The order of numbers is significant: 24/48 is not 48/24.
  const hasNumbersOnly = queryTerms.every((term) => /^\d/.test(term));
  return !hasNumbersOnly && queryTerms.every((term) => fullText.includes(` ${term}`)) ? 2 : null;
}

export function searchPatterns(query: string): Pattern[] {
  const queryTerms = splitIntoTerms(query);
  return [0, 1, 2].flatMap((rank) =>
    PATTERNS.filter((pattern) => getMatchRank(pattern, queryTerms) === rank),
  );
}

function getKindSequence(days: readonly ShiftType[]): string {
  return days.map((day) => day.map(getShiftKind).join('+')).join(',');
}

/** Returns the pattern that `days` follows, also when its times or labels were adjusted. */
export function findMatchingPattern(days: readonly ShiftType[]): Pattern | undefined {
  const kindSequence = getKindSequence(days);
  const candidates = PATTERNS.filter(
    (pattern) =>
      pattern.days.length === days.length && getKindSequence(pattern.days) === kindSequence,
  );
  return candidates.find((pattern) => hasSameDays(pattern.days, days)) ?? candidates[0];
}
