import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTroopStore } from '@/context/contexts';
import { getRankProgress, type RankAward } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import type { TroopState } from '@/store/troopStore';

export interface EarnedRank {
  records: ScoutRecords;
  award: RankAward;
  /** The History entry of the write that completed the rank. */
  entryId: number;
}

/** A backfill, a merge or an undo can also raise a rank, but only a new completion earns one. */
function findEarnedRank(
  scoutId: string,
  state: TroopState,
  previousState: TroopState,
): EarnedRank | null {
  const entry = state.history[previousState.history.length];
  const records = state.troop.recordsByScoutId.get(scoutId);
  const previousRecords = previousState.troop.recordsByScoutId.get(scoutId);
  if (entry?.summary.type !== 'records' || !records || !previousRecords) return null;
  const award = getRankProgress(records)
    .awards.slice(getRankProgress(previousRecords).awards.length)
    .at(-1);
  return award ? { records, award, entryId: entry.id } : null;
}

/** Reports the rank that the scout earns by a write on the focused screen, until it is cleared. */
export function useEarnedRank(scoutId: string) {
  const navigation = useNavigation();
  const troopStore = useTroopStore();
  const [earnedRank, setEarnedRank] = useState<EarnedRank | null>(null);
  useEffect(
    () =>
      troopStore.subscribe((state, previousState) => {
        const result = navigation.isFocused() && findEarnedRank(scoutId, state, previousState);
        if (result) setEarnedRank(result);
      }),
    [navigation, scoutId, troopStore],
  );
  return { earnedRank, clearEarnedRank: () => setEarnedRank(null) };
}
