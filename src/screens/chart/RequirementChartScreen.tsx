import { StackActions, useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { NoScouts } from '@/components/scouts/NoScouts';
import { NoMatchingScouts, RosterFilterChips } from '@/components/scouts/RosterFilterControls';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { useToday } from '@/context/contexts';
import { getSubjectKey } from '@/domain/charts/chartSubjects';
import type { ChartSubject } from '@/domain/charts/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatChartSubject } from '@/formatting/charts';
import { joinDetails } from '@/formatting/text';
import { useConfirmDiscard } from '@/hooks/ui/useDiscardGuard';
import { useReportActions } from '@/hooks/useReportActions';
import { useRosterFilter, type RosterFilter } from '@/hooks/useRosterFilter';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildWallChartReport } from '@/reports/builders/wallChartReport';
import { createSelectionStore } from '@/store/selectionStore';
import { layoutStyles, SPACING } from '@/theme';
import { ActiveColumnLabel } from './ActiveColumnLabel';
import { ChartFooter } from './ChartFooter';
import { ChartGrid } from './ChartGrid';
import type { GridContext } from './gridContext';
import { SubjectSheet } from './SubjectSheet';
import { useChart } from './useChart';

type ChartSheet =
  { type: 'subject' } | { type: 'completion'; records: ScoutRecords; requirementId: string };

export function RequirementChartScreen({ route: { params } }: RouteProps<'RequirementChart'>) {
  const navigation = useNavigation();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const { chart, roster, scouts, setSubject } = useChart(params);
  const { subject } = chart;
  const filter = useRosterFilter(scouts);
  const filterName = joinDetails(filter.patrol, filter.activity?.name);
  const listedScouts = filter.matchingScouts;
  const [chosenDate, setChosenDate] = useState(params?.date);
  const [sheet, setSheet] = useState<ChartSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const { printReport } = useReportActions(() =>
    buildWallChartReport(chart, listedScouts, filterName),
  );

  const [stores] = useState(() => ({
    selection: createSelectionStore(),
    activeColumn: createStore(() => ({ index: 0 })),
  }));
  const context = useMemo(
    (): GridContext => ({
      ...stores,
      chart,
      onPressCompleted(records, { id }) {
        if (chart.subject.type === 'rank')
          setSheet({ type: 'completion', records, requirementId: id });
        else
          navigation.navigate('ScoutBadge', {
            scoutId: records.scout.id,
            badgeId: chart.subject.badgeId,
            initialFilter: 'all',
          });
      },
    }),
    [chart, navigation, stores],
  );

  async function changeSubject(newSubject: ChartSubject) {
    closeSheet();
    if (getSubjectKey(newSubject) === getSubjectKey(subject)) return;
    const { selectedIds, setSelected } = stores.selection.getState();
    if (selectedIds.size > 0 && !(await confirmDiscard())) return;
    setSelected([...selectedIds], false);
    stores.activeColumn.setState({ index: 0 });
    setSubject(newSubject);
  }

  return (
    <Screen
      title={t('badges.chart.title')}
      subtitle={formatChartSubject(subject)}
      subtitleAction={{
        label: t('badges.chart.chooseSubject'),
        onPress: () => setSheet({ type: 'subject' }),
      }}
      actions={<IconButton label={t('badges.chart.print')} icon={Printer} onPress={printReport} />}
      footer={
        scouts.length > 0 && (
          <ChartFooter
            context={context}
            scouts={scouts}
            listedScouts={listedScouts}
            date={chosenDate ?? today}
            onChangeDate={setChosenDate}
          />
        )
      }
    >
      {listedScouts.length > 0 ? (
        <>
          <Stack style={[layoutStyles.contentColumn, styles.controls]}>
            <RosterFilterChips filter={filter} />
            <ActiveColumnLabel context={context} />
          </Stack>
          <ChartGrid
            key={getSubjectKey(subject)}
            context={context}
            scouts={listedScouts}
            filterKey={filterName}
          />
        </>
      ) : (
        <ScrollBody>
          <EmptyChart subject={subject} filter={filter} />
        </ScrollBody>
      )}
      {sheet?.type === 'subject' && (
        <SubjectSheet
          roster={roster}
          value={subject}
          onChange={changeSubject}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'completion' && (
        <CompletionSheet
          records={sheet.records}
          item={{ type: 'requirement', id: sheet.requirementId }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function EmptyChart({ subject, filter }: { subject: ChartSubject; filter: RosterFilter }) {
  const navigation = useNavigation();
  if (filter.totalCount > 0) return <NoMatchingScouts filter={filter} />;
  if (subject.type === 'rank') return <NoScouts />;
  return (
    <EmptyState
      icon={Grid3x3}
      title={t('badges.chart.emptyTitle')}
      message={t('badges.chart.emptyMessage')}
    >
      <Button
        variant="primary"
        label={t('badges.badgeClass.title')}
        onPress={() =>
          navigation.dispatch(StackActions.replace('BadgeClass', { badgeId: subject.badgeId }))
        }
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ controls: { paddingVertical: SPACING.row } });
