import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { flattenTree, getBadge, getBadgeEdition, type BadgeRequirement } from '@/catalogue';
import { DateSheet } from '@/components/forms/DateSheet';
import { RadioChips } from '@/components/forms/RadioChips';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { getMinListRowHeight } from '@/components/ui/rowHeight';
import { Stack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { getCompletionDate } from '@/domain/advancement/completions';
import { getAttemptByBadgeId, getDefaultEditionYear } from '@/domain/badgeRequirements/attempts';
import { findRequirementCounter } from '@/domain/badgeRequirements/requirementCounters';
import {
  computeEditionProgress,
  getMetIds,
  listUnmetRequirements,
  type RequirementProgress,
} from '@/domain/badgeRequirements/requirementProgress';
import { validateEntryDate, type CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { formatFieldError } from '@/formatting/fieldErrors';
import { formatProvenance } from '@/formatting/records';
import { joinDetails } from '@/formatting/text';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { FlowParamList, RouteProps } from '@/navigation/routes';
import { OfficialPageLink } from './OfficialPageLink';
import { ScoutBadgeBanner } from './ScoutBadgeBanner';
import { ScoutRequirementRow } from './ScoutRequirementRow';

const FILTERS = ['unmet', 'all'] as const;
const MIN_HEADER_HEIGHT = 175;

const getRowKey = ({ requirement }: RequirementProgress) => requirement.id;

export function ScoutBadgeScreen({ route: { params } }: RouteProps<'ScoutBadge'>) {
  const records = useScoutRecords(params.scoutId);
  if (!records) return <MissingScoutScreen title={t('badges.detail.title')} />;
  return <ScoutBadge {...params} records={records} />;
}

function ScoutBadge({
  records,
  scoutId,
  badgeId,
  initialFilter,
}: FlowParamList['ScoutBadge'] & { records: ScoutRecords }) {
  const navigation = useNavigation();
  const createLink = useCreateFlowLink();
  const { today, activityById } = useRuleContext();
  const [sheetName, setSheetName] = useState<'date' | 'completion' | null>(null);
  const closeSheet = () => setSheetName(null);

  const item = { type: 'badge', id: badgeId } as const;
  const earnedOn = getCompletionDate(records, item);
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const date = chosenDate ?? earnedOn ?? today;
  const attempt = getAttemptByBadgeId(records).get(badgeId);
  const completions = new Map(attempt?.completionByRequirementId);
  const edition = getBadgeEdition(badgeId, attempt?.editionYear ?? getDefaultEditionYear(date));
  const progress = computeEditionProgress(edition, completions);
  const isReady = progress.isMet && !earnedOn;

  // Only what was met when the filter was chosen is hidden, so a tapped row stays under the finger.
  const [hiddenIds, setHiddenIds] = useState(() =>
    initialFilter === 'all' || earnedOn ? null : getMetIds(progress),
  );
  const nodes = flattenTree(
    progress.children,
    (node) => !(node.isMet && hiddenIds?.has(getRowKey(node))),
  );

  const neededIds = new Set(listUnmetRequirements(progress).map(getRowKey));

  function formatDetail(requirement: BadgeRequirement, isMet: boolean) {
    if (!isMet && !neededIds.has(requirement.id)) return t('badges.requirements.unneeded');
    const completion = completions.get(requirement.id);
    if (completion)
      return joinDetails(formatDate(completion.completedOn), formatProvenance(completion));
    const counter = findRequirementCounter(records, badgeId, requirement, activityById);
    return (
      counter &&
      t('badges.requirements.nightCount', { count: counter.actual, target: counter.target })
    );
  }

  function renderRow({ requirement, isMet, metCount, requiredCount }: RequirementProgress) {
    const counts = { completedCount: isMet ? requiredCount : metCount, totalCount: requiredCount };
    return (
      <ScoutRequirementRow
        scout={records.scout}
        edition={edition}
        requirement={requirement}
        isMet={isMet}
        detail={formatDetail(requirement, isMet)}
        value={requiredCount > 0 ? t('common.progressCount', counts) : undefined}
        date={date}
        isDateChosen={chosenDate !== undefined}
      />
    );
  }

  const dateText = date === today ? t('history.today') : formatDate(date);
  return (
    <Screen
      title={getDisplayName(records.scout)}
      subtitle={t('badges.scoutBadge.subtitle', { badge: getBadge(badgeId).name })}
      actions={
        <TextButton
          isInHeader
          label={t('badges.scoutBadge.details')}
          onPress={createLink('BadgeStartForm', { scoutId, badgeId })}
        />
      }
      footer={
        <>
          {isReady && nodes.length > 0 && (
            <AppText role="status" variant="label" tone="accent" align="center">
              {t('badges.status.ready')}
            </AppText>
          )}
          <Button
            variant={isReady ? 'primary' : 'secondary'}
            icon={Award}
            label={t(earnedOn ? 'badges.scoutBadge.changeEarned' : 'badges.scoutBadge.markEarned')}
            onPress={() => setSheetName('completion')}
          />
        </>
      }
    >
      <PanelList
        sections={[{ key: 'requirements', data: nodes }]}
        getRowKey={getRowKey}
        renderRow={renderRow}
        minHeaderHeight={MIN_HEADER_HEIGHT}
        minRowHeight={({ requirement }) => getMinListRowHeight(requirement.label)}
        header={
          <>
            <ScoutBadgeBanner progress={progress} start={attempt?.start} earnedOn={earnedOn} />
            <Stack direction="row" gap="small" style={styles.controls}>
              <RadioChips
                label={t('badges.scoutBadge.filterLabel')}
                options={FILTERS.map((value) => ({
                  value,
                  label: t(`badges.scoutBadge.filters.${value}`),
                }))}
                value={hiddenIds ? 'unmet' : 'all'}
                onChange={(filter) => setHiddenIds(filter === 'all' ? null : getMetIds(progress))}
              />
              <Chip
                label={dateText}
                aria-label={`${t('common.dateLabels.completedOn')}, ${dateText}`}
                trailingIcon={Calendar}
                isSelected={date !== today}
                onPress={() => setSheetName('date')}
              />
            </Stack>
          </>
        }
        emptyState={
          <EmptyState
            icon={Award}
            title={t('badges.status.ready')}
            message={t('badges.scoutBadge.readyMessage')}
          />
        }
        footer={<OfficialPageLink url={edition.url} />}
      />
      {sheetName === 'date' && (
        <DateSheet
          title={t('common.dateLabels.completedOn')}
          value={date}
          formatError={(value) =>
            formatFieldError(validateEntryDate(value, today, records.scout.birthDate))
          }
          onChange={setChosenDate}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'completion' && (
        <CompletionSheet
          records={records}
          item={item}
          hasProgressActions={false}
          onClose={closeSheet}
          onCommitted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
