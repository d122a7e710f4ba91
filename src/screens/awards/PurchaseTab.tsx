import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useCallback, useMemo } from 'react';
import { SelectionSummary } from '@/components/forms/SelectionRows';
import { PanelList } from '@/components/layout/PanelList';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { groupByItem, type AwardGroup } from '@/domain/awards/awardGroups';
import { AWARD_TYPES, filterByType } from '@/domain/awards/awards';
import { formatInsigniaName, formatRecipientName } from '@/formatting/awards';
import { formatList, formatNumber } from '@/formatting/text';
import { t } from '@/i18n';
import { getKey, GroupCheckboxRow, MIN_HEADER_HEIGHT, type AwardTabProps } from './AwardList';

const MAX_LISTED_NAME_COUNT = 3;

export function PurchaseTab({ awards, selection }: AwardTabProps) {
  const sections = useMemo(
    () =>
      AWARD_TYPES.map((awardType) => {
        const typeAwards = filterByType(awards, awardType);
        return {
          key: awardType,
          title: t(`awards.types.${awardType}`),
          caption: t('awards.purchase.quantity', { count: typeAwards.length }),
          data: groupByItem(typeAwards),
        };
      }),
    [awards],
  );
  const renderRow = useCallback(
    (group: AwardGroup) => {
      const title = formatInsigniaName(group.firstAward);
      const names = formatList(group.awards.map(formatRecipientName), MAX_LISTED_NAME_COUNT);
      const count = group.awards.length;
      return (
        <GroupCheckboxRow
          awards={group.awards}
          selection={selection}
          title={title}
          detail={names}
          aria-label={[title, t('awards.purchase.quantity', { count }), names].join(', ')}
          trailing={
            <AppText variant="title" tone="accent">
              {formatNumber(count)}
            </AppText>
          }
        />
      );
    },
    [selection],
  );
  return (
    <PanelList
      sections={sections}
      getRowKey={getKey}
      renderRow={renderRow}
      minHeaderHeight={MIN_HEADER_HEIGHT}
      header={
        awards.length > 0 && (
          <>
            <Callout
              title={t('awards.purchase.noticeTitle')}
              message={t('awards.purchase.noticeMessage')}
            />
            <SelectionSummary listedIds={awards.map(getKey)} selection={selection} />
          </>
        )
      }
      emptyState={
        <EmptyState
          icon={ShoppingBag}
          title={t('awards.purchase.emptyTitle')}
          message={t('awards.purchase.emptyMessage')}
        />
      }
    />
  );
}
