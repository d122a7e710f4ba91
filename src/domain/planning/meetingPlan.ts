import { getRank, REQUIREMENTS, type Requirement } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import type { Roster } from '../scouts/roster';

const MEETING_REQUIREMENTS = REQUIREMENTS.filter(
  ({ kind, rankCode }) =>
    kind === 'skill' && getRank(rankCode).order <= getRank('first_class').order,
);

export interface IncompleteSkill {
  requirement: Requirement;
  /** The scouts with no completion of `requirement`, not even a hidden one. */
  scouts: Roster;
}

export interface MeetingTopic {
  topic: string;
  /** Descending by scout count. */
  skills: IncompleteSkill[];
  missingCompletionCount: number;
}

/** Returns the incomplete Scout to First Class skills by topic, descending by `missingCompletionCount`. */
export function listMeetingTopics(roster: Roster): MeetingTopic[] {
  const incompleteSkills = MEETING_REQUIREMENTS.map((requirement) => ({
    requirement,
    scouts: roster.filter(
      (records) => !getRankProgress(records).completionByRequirementId.has(requirement.id),
    ),
  }))
    .filter(({ scouts }) => scouts.length > 0)
    .sort((first, second) => second.scouts.length - first.scouts.length);

  return [...groupBy(incompleteSkills, ({ requirement }) => requirement.topic)]
    .map(([topic, skills]) => ({
      topic,
      skills,
      missingCompletionCount: skills.reduce((count, { scouts }) => count + scouts.length, 0),
    }))
    .sort((first, second) => second.missingCompletionCount - first.missingCompletionCount);
}
