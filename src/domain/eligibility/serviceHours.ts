import { getRank, REQUIREMENTS, type Requirement } from '@/catalogue';
import { getActivityTotals, sumServiceHours } from '../activities/activityTotals';
import { findRankAward, getRankProgress } from '../advancement/rankProgress';
import type { ScoutRecords } from '../records/troop';
import type { Activity } from '../records/types';
import type { Counter } from './counters';
import { findPreviousRankDate, getTenureMonthCount } from './tenure';

const SERVICE_REQUIREMENTS = REQUIREMENTS.filter(({ kind }) => kind === 'service');

/** Service for Star and Life counts from the date of the previous rank. */
function excludeBeforePreviousRank(
  records: ScoutRecords,
  projects: readonly Activity[],
  { rankCode }: Requirement,
): Activity[] {
  const startDate =
    getTenureMonthCount(rankCode) > 0 ? findPreviousRankDate(records, rankCode) : null;
  return projects.filter(({ occurredOn }) => startDate === null || occurredOn >= startDate);
}

/** Removes the earliest whole projects that cover `requirement`, up to the date of its rank. */
function excludeUsedProjects(
  records: ScoutRecords,
  projects: readonly Activity[],
  requirement: Requirement,
): Activity[] {
  const { rankCode, targets } = requirement;
  const rankDate = findRankAward(getRankProgress(records), rankCode)?.awardedOn;
  const usedProjects: Activity[] = [];
  for (const project of excludeBeforePreviousRank(records, projects, requirement)) {
    if (rankDate && project.occurredOn > rankDate) break;
    if (sumServiceHours(usedProjects) >= targets.serviceHours) break;
    usedProjects.push(project);
  }
  const unusedProjects = projects.filter((project) => !usedProjects.includes(project));
  const lastProject = usedProjects.at(-1);
  const surplusHours = sumServiceHours(usedProjects) - targets.serviceHours;
  // Only Tenderfoot and Second Class may share a project.
  return rankCode === 'tenderfoot' && lastProject && surplusHours > 0
    ? [{ ...lastProject, serviceHours: surplusHours }, ...unusedProjects]
    : unusedProjects;
}

/** Counts the hours that no lower rank used. `activities` must be in ascending date order. */
export function getServiceCounters(
  records: ScoutRecords,
  activities: readonly Activity[],
  requirement: Requirement,
): Counter[] {
  const { rankCode, targets } = requirement;
  const unusedProjects = SERVICE_REQUIREMENTS.filter(
    (lower) => getRank(lower.rankCode).order < getRank(rankCode).order,
  ).reduce(
    (projects, lower) => excludeUsedProjects(records, projects, lower),
    activities.filter(({ serviceHours }) => serviceHours > 0),
  );
  const totals = getActivityTotals(excludeBeforePreviousRank(records, unusedProjects, requirement));
  const counters: Counter[] = [
    { unit: 'serviceHours', actual: totals.serviceHours, target: targets.serviceHours },
    {
      unit: 'conservationHours',
      actual: totals.conservationHours,
      target: targets.conservationHours,
    },
  ];
  return counters.filter(({ target }) => target > 0);
}
