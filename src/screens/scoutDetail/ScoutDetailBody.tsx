import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Rank } from '@/catalogue';
import { LIST_PROPS } from '@/components/layout/PanelList';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { ScoutRecords } from '@/domain/records/troop';
import { useGridColumnCount } from '@/hooks/ui/useLayout';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { SPACING } from '@/theme';
import { renderActivityRows } from './activityRows';
import { renderBadgeRows } from './badgeRows';
import { RankBackfillSheet } from './RankBackfillSheet';
import { ScoutHeader } from './ScoutHeader';
import { useRankRows } from './useRankRows';

const TAB_NAMES = ['ranks', 'badges', 'activity'] as const;

/** One virtualized list holds the header and the rows of the selected tab, so they scroll together. */
export function ScoutDetailBody({ records }: { records: ScoutRecords }) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('ranks');
  const [selectedItem, setSelectedItem] = useState<AdvancementItem | null>(null);
  const [backfillRank, setBackfillRank] = useState<Rank | null>(null);
  const ruleContext = useRuleContext();
  const columnCount = useGridColumnCount();
  const rankRows = useRankRows(records, setSelectedItem, setBackfillRank);

  function renderTabRows() {
    if (tabName === 'badges') return renderBadgeRows(records, columnCount, setSelectedItem);
    return tabName === 'activity' ? renderActivityRows(records, ruleContext, navigation) : rankRows;
  }

  function openBadgePicker() {
    setTabName('badges');
    navigation.navigate('BadgePicker', { scoutId: records.scout.id });
  }

  const tabs = TAB_NAMES.map((value) => ({ value, label: t(`scoutDetail.tabs.${value}`) }));
  return (
    <>
      <FlatList
        {...LIST_PROPS}
        data={renderTabRows()}
        renderItem={({ item }) => item}
        ListHeaderComponent={
          <>
            <ScoutHeader records={records} onAddBadge={openBadgePicker} />
            <View testID="scout-tabs" style={styles.tabs}>
              <UnderlineTabs tabs={tabs} value={tabName} onChange={setTabName} />
            </View>
          </>
        }
      />
      {selectedItem && (
        <CompletionSheet
          key={selectedItem.id}
          records={records}
          item={selectedItem}
          onClose={() => setSelectedItem(null)}
        />
      )}
      {backfillRank && (
        <RankBackfillSheet
          records={records}
          rank={backfillRank}
          onClose={() => setBackfillRank(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -SPACING.screen, marginBottom: SPACING.screen },
});
