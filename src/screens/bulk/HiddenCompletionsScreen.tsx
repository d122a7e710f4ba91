import type { StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { CompletionSheet } from '@/components/CompletionSheet';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PanelList } from '@/components/PanelList';
import { Screen } from '@/components/Screen';
import { listHiddenCompletions, type HiddenCompletion } from '@/domain/advancement/bulkCompletions';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { getFullName } from '@/domain/scouts/names';
import { useActiveRoster } from '@/hooks/useTroop';
import { formatDate, formatItemName } from '@/i18n/formatters';

/** Scout Detail does not display hidden completions, so this screen is where one is corrected. */
export function HiddenCompletionsScreen({
  route,
}: StaticScreenProps<{ items: readonly AdvancementItem[] }>) {
  const { t } = useTranslation();
  const completions = listHiddenCompletions(useActiveRoster(), route.params.items);
  const [selectedCompletion, setSelectedCompletion] = useState<HiddenCompletion | null>(null);
  return (
    <Screen title={t('bulk.hiddenCompletions.title')}>
      <PanelList
        header={completions.length > 0 && <Callout message={t('bulk.hiddenCompletions.message')} />}
        sections={[{ key: 'completions', data: completions }]}
        getRowKey={({ records, item }) => `${records.scout.id}:${item.id}`}
        renderRow={(completion) => (
          <ListRow
            title={getFullName(completion.records.scout)}
            detail={formatItemName(completion.item)}
            value={formatDate(completion.date)}
            onPress={() => setSelectedCompletion(completion)}
          />
        )}
        emptyState={
          <EmptyState
            icon={EyeOff}
            title={t('bulk.hiddenCompletions.emptyTitle')}
            message={t('bulk.hiddenCompletions.emptyMessage')}
          />
        }
      />
      {selectedCompletion && (
        <CompletionSheet
          records={selectedCompletion.records}
          item={selectedCompletion.item}
          onClose={() => setSelectedCompletion(null)}
        />
      )}
    </Screen>
  );
}
