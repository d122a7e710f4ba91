import { PanelList } from '@/components/layout/PanelList';
import { NoMatchingScouts, RosterFilterControls } from '@/components/scouts/RosterFilterControls';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/context/contexts';
import {
  NEW_SCOUT,
  type ScoutDecision,
  type ScoutMatch,
} from '@/domain/imports/matching/matchScouts';
import { getDisplayName } from '@/domain/scouts/names';
import { getFullRoster } from '@/domain/scouts/roster';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { formatCandidateDetail } from './matchFormatters';
import { RadioRow } from './RadioRow';

interface ScoutTargetListProps {
  match: ScoutMatch;
  onChoose: (decision: ScoutDecision) => void;
}

/** Leaves out one scout of a file, makes that scout new, or links it to any scout on this phone. */
export function ScoutTargetList({ match: { isIncluded, target }, onChoose }: ScoutTargetListProps) {
  const today = useToday();
  const filter = useRosterFilter(getFullRoster(useTroop()));
  const hasScouts = filter.totalCount > 0;
  return (
    <PanelList
      header={
        <>
          <Panel>
            <RadioRow
              title={t('review.newScout')}
              detail={t('imports.scouts.newDetail')}
              isSelected={isIncluded && target === NEW_SCOUT}
              onPress={() => onChoose({ isIncluded: true, targetId: NEW_SCOUT })}
            />
            <RadioRow
              title={t('review.values.omit')}
              detail={t('imports.scouts.omitDetail')}
              isSelected={!isIncluded}
              onPress={() => onChoose({ isIncluded: false })}
            />
          </Panel>
          {hasScouts && <RosterFilterControls filter={filter} />}
        </>
      }
      sections={[
        { key: 'scouts', title: t('imports.scouts.storedTitle'), data: filter.matchingScouts },
      ]}
      getRowKey={({ scout }) => scout.id}
      renderRow={({ scout }) => (
        <RadioRow
          title={getDisplayName(scout)}
          detail={formatCandidateDetail(scout, today)}
          isSelected={isIncluded && target === scout}
          onPress={() => onChoose({ isIncluded: true, targetId: scout.id })}
        />
      )}
      emptyState={hasScouts ? <NoMatchingScouts filter={filter} /> : undefined}
    />
  );
}
