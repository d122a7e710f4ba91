import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { listHiddenCompletions, type HiddenCompletion } from '@/domain/advancement/bulkCompletions';
import { getDisplayName } from '@/domain/scouts/names';
import { formatItemName } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

/** Scout Detail does not display hidden completions, so this screen is where one is corrected. */
export function HiddenCompletionsScreen({ route }: RouteProps<'HiddenCompletions'>) {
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
            title={getDisplayName(completion.records.scout)}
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
