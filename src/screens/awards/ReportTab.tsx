import Send from 'lucide-react-native/icons/send';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { groupByItemAndDate, type AwardGroup } from '@/domain/awards/awardGroups';
import type { Award } from '@/domain/awards/awards';
import { formatAwardDate, formatOutdatedReport, formatRecipientName } from '@/formatting/awards';
import { formatAwardName } from '@/formatting/records';
import { joinDetails } from '@/formatting/text';
import { useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { createStyleHook, layoutStyles, SPACING } from '@/theme';
import { AwardList, type AwardTabProps } from './AwardList';
import { AwardRow } from './AwardRow';
import { GroupHeading } from './GroupHeading';

function renderHeading({ firstAward }: AwardGroup) {
  return <GroupHeading title={formatAwardName(firstAward)} caption={formatAwardDate(firstAward)} />;
}

function renderAward(award: Award, selection: SelectionStore) {
  return <RecipientRow award={award} selection={selection} />;
}

export function ReportTab({ awards, selection }: AwardTabProps) {
  return (
    <AwardList
      awards={awards}
      selection={selection}
      groups={useMemo(() => groupByItemAndDate(awards), [awards])}
      renderHeading={renderHeading}
      renderAward={renderAward}
      header={
        awards.length > 0 && (
          <Callout
            title={t('awards.report.noticeTitle')}
            message={t('awards.report.noticeMessage')}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={Send}
          title={t('awards.report.emptyTitle')}
          message={t('awards.report.emptyMessage')}
        />
      }
    />
  );
}

function RecipientRow({ award, selection }: { award: Award; selection: SelectionStore }) {
  const styles = useStyles();
  const createLink = useCreateLink();
  const isSelected = useStore(selection, ({ selectedIds }) => selectedIds.has(award.key));
  const { id: scoutId, memberId } = award.records.scout;
  const name = formatRecipientName(award);
  const outdatedText = formatOutdatedReport(award);
  const row = (
    <AwardRow
      award={award}
      selection={selection}
      title={name}
      detail={joinDetails(
        memberId ? t('common.memberId', { memberId }) : t('awards.report.noMemberId'),
        outdatedText,
      )}
      detailTone={memberId && !outdatedText ? 'secondary' : 'warning'}
    />
  );
  if (memberId) return row;
  // The button is beside the checkbox, because a screen reader cannot reach one inside it.
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <View style={layoutStyles.fill}>{row}</View>
      <TextButton
        label={t('awards.report.addMemberId')}
        accessibilityLabel={t('awards.report.addMemberIdLabel', { name })}
        onPress={createLink('ScoutForm', { scoutId })}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.row,
    backgroundColor: palette.surface,
  },
  selectedRow: { backgroundColor: palette.accentSurface },
}));
