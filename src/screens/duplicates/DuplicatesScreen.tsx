import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { listDuplicateSuggestions } from '@/domain/reconciliation/duplicateSuggestions';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SuggestionRows } from './SuggestionRows';

export function DuplicatesScreen() {
  const createLink = useCreateFlowLink();
  const troop = useTroop();
  return (
    <Screen title={t('duplicates.title')}>
      <PanelList
        header={
          <Panel>
            <MenuRow
              icon={UsersRound}
              iconTone="accent"
              title={t('duplicates.chooseScouts')}
              detail={t('duplicates.chooseScoutsDetail')}
              onPress={createLink('DuplicatePicker')}
            />
          </Panel>
        }
        sections={listDuplicateSuggestions(troop).map((suggestion, index) => ({
          key: suggestion.key,
          title: index === 0 ? t('duplicates.suggestionTitle') : undefined,
          data: [suggestion],
        }))}
        getRowKey={({ key }) => key}
        renderRow={(suggestion) => <SuggestionRows troop={troop} suggestion={suggestion} />}
        emptyState={
          <EmptyState
            icon={Check}
            title={t('duplicates.emptyTitle')}
            message={t('duplicates.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
