import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { getPairKey, listDuplicatePairs } from '@/domain/sharing/duplicateScouts';
import { useTroop } from '@/hooks/useTroop';
import { DuplicatePairRows } from './DuplicatePairRows';

export function DuplicateScoutsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairs = listDuplicatePairs(useTroop());
  return (
    <Screen title={t('sharing.duplicates.title')}>
      <PanelList
        header={
          pairs.length > 0 && (
            <Callout
              title={t('sharing.duplicates.noticeTitle')}
              message={t('sharing.duplicates.noticeMessage')}
            />
          )
        }
        sections={pairs.map((pair) => ({ key: getPairKey(pair), data: [pair] }))}
        getRowKey={getPairKey}
        renderRow={(pair) => <DuplicatePairRows pair={pair} />}
        emptyState={
          <EmptyState
            icon={Check}
            title={t('sharing.duplicates.emptyTitle')}
            message={t('sharing.duplicates.emptyMessage')}
          >
            <Button
              variant="primary"
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
