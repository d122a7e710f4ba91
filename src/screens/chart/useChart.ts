import { useMemo, useState } from 'react';
import { useToday } from '@/context/contexts';
import {
  createChart,
  getDefaultBadgeSubject,
  getDefaultRankSubject,
  isBadgeSubject,
} from '@/domain/charts/chartSubjects';
import { useActiveRoster } from '@/hooks/useTroop';
import type { FlowParamList } from '@/navigation/routes';

/** Holds the subject of the chart screen. `scoutIds` limits only the charts of `badgeId`. */
export function useChart({ badgeId, scoutIds }: FlowParamList['RequirementChart'] = {}) {
  const today = useToday();
  const roster = useActiveRoster();
  const classRoster = useMemo(() => {
    const classIds = new Set(scoutIds);
    return scoutIds ? roster.filter(({ scout }) => classIds.has(scout.id)) : roster;
  }, [roster, scoutIds]);
  const [subject, setSubject] = useState(() =>
    badgeId ? getDefaultBadgeSubject(classRoster, badgeId, today) : getDefaultRankSubject(roster),
  );
  const chart = useMemo(() => createChart(subject), [subject]);
  const candidates = isBadgeSubject(subject, badgeId) ? classRoster : roster;
  const scouts = useMemo(() => chart.listScouts(candidates), [chart, candidates]);
  return { chart, roster, scouts, setSubject };
}
