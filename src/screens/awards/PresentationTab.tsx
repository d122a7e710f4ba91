import Medal from 'lucide-react-native/icons/medal';
import { useMemo } from 'react';
import { DateField } from '@/components/forms/DateField';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { groupByScout, type AwardGroup } from '@/domain/awards/awardGroups';
import type { Award } from '@/domain/awards/awards';
import { isStepPending } from '@/domain/awards/awardSteps';
import type { CalendarDate } from '@/domain/dates';
import { formatAwardDate, formatRecipientName } from '@/formatting/awards';
import { formatAwardName } from '@/formatting/records';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { AwardList, GroupCheckboxRow, type AwardTabProps } from './AwardList';
import { AwardRow } from './AwardRow';

interface PresentationTabProps extends AwardTabProps {
  cutoffDate: CalendarDate;
  onChangeCutoff: (date: CalendarDate) => void;
  /** The pending awards that `cutoffDate` excludes. */
  laterAwardCount: number;
}

function renderHeading({ awards, firstAward }: AwardGroup, selection: SelectionStore) {
  return (
    <GroupCheckboxRow
      awards={awards}
      selection={selection}
      title={formatRecipientName(firstAward)}
      value={t('awards.awardCount', { count: awards.length })}
    />
  );
}

function renderAward(award: Award, selection: SelectionStore) {
  return (
    <AwardRow
      award={award}
      selection={selection}
      title={formatAwardName(award)}
      titleVariant="body"
      detail={isStepPending(award, 'purchase') ? t('awards.presentation.notBought') : undefined}
      value={formatAwardDate(award)}
    />
  );
}

export function PresentationTab({
  awards,
  selection,
  cutoffDate,
  onChangeCutoff,
  laterAwardCount,
}: PresentationTabProps) {
  return (
    <AwardList
      awards={awards}
      selection={selection}
      groups={useMemo(() => groupByScout(awards), [awards])}
      renderHeading={renderHeading}
      renderAward={renderAward}
      header={
        <>
          <DateField
            label={t('awards.presentation.cutoff')}
            value={cutoffDate}
            onChange={onChangeCutoff}
          />
          {laterAwardCount > 0 && (
            <Callout message={t('awards.presentation.laterCount', { count: laterAwardCount })} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={Medal}
          title={t('awards.presentation.emptyTitle')}
          message={t('awards.presentation.emptyMessage')}
        />
      }
    />
  );
}
