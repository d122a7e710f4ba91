import { getRank, REQUIREMENTS, type Requirement } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../collections';
import type { Roster } from '../scouts/roster';

const MEETING_REQUIREMENTS = REQUIREMENTS.filter(
  ({ kind, rankCode }) =>
    kind === 'skill' && getRank(rankCode).order <= getRank('first_class').order,
);

export interface OpenSkill {
  requirement: Requirement;
  /** The scouts with no completion of `requirement`, not even a hidden one. */
  scouts: Roster;
}

export interface MeetingTopic {
  topic: string;
  /** Descending by scout count. */
  skills: OpenSkill[];
  openCompletionCount: number;
}

/** Returns the incomplete Scout to First Class skills by topic, descending by `openCompletionCount`. */
export function listMeetingTopics(roster: Roster): MeetingTopic[] {
  const openSkills = MEETING_REQUIREMENTS.map((requirement) => ({
    requirement,
    scouts: roster.filter(
      (records) => !getRankProgress(records).completionByRequirementId.has(requirement.id),
    ),
  }))
    .filter(({ scouts }) => scouts.length > 0)
    .sort((first, second) => second.scouts.length - first.scouts.length);

  return [...groupBy(openSkills, ({ requirement }) => requirement.topic)]
    .map(([topic, skills]) => ({
      topic,
      skills,
      openCompletionCount: skills.reduce((count, { scouts }) => count + scouts.length, 0),
    }))
    .sort((first, second) => second.openCompletionCount - first.openCompletionCount);
}
