// A file without member ids leaves no trace of who its names are, so this phone stores the user's answers.
import { groupBy } from '../../arrays';
import { memoizeByReference } from '../../memoize';
import { deriveQuestionId } from '../../records/ids';
import { findCanonicalScout, type Troop } from '../../records/troop';
import type { Scout } from '../../records/types';
import { getNormalizedName } from '../../scouts/names';
import type { ImportedScout } from '../types';

interface MatchQuestion {
  imported: ImportedScout;
  candidates: readonly Scout[];
}

const KEY_PREFIX = 'match:';

/**
 * An answer holds while the candidates are the same. Among several, the name may mean another scout
 * in another file, so the entries must be the same too.
 */
function getQuestionId({ imported, candidates }: MatchQuestion): string {
  const { profile, completions, badgeStarts, attendances, terms } = imported;
  return deriveQuestionId(
    JSON.stringify([
      [getNormalizedName(profile), profile.memberId, profile.birthDate, profile.patrol],
      candidates.map(({ id }) => id).sort(),
      candidates.length > 1 && [completions, badgeStarts, attendances, terms],
    ]),
  );
}

/** Returns the entry of `Troop.decisionKeys` that answers `question` with `target`. */
export function getAnswerKey(question: MatchQuestion, target: Scout): string {
  return `${KEY_PREFIX}${getQuestionId(question)}:${target.id}`;
}

const getAnswersByQuestionId = memoizeByReference(({ decisionKeys }: Troop) =>
  groupBy(
    [...decisionKeys].filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.split(':')),
    ([, questionId]) => questionId,
  ),
);

/** Returns undefined without a stored answer, and after two that contradict each other. */
export function findAnsweredScout(troop: Troop, question: MatchQuestion): Scout | undefined {
  const answersByQuestionId = getAnswersByQuestionId(troop);
  if (answersByQuestionId.size === 0) return undefined;
  const [answer, otherAnswer] = answersByQuestionId.get(getQuestionId(question)) ?? [];
  const [, , scoutId] = answer ?? [];
  return scoutId && !otherAnswer ? findCanonicalScout(troop, scoutId)?.scout : undefined;
}
