import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useScoutRecords } from '@/hooks/useTroop';
import type { RouteProps } from '@/navigation/routes';
import { ScoutDetailBody } from './ScoutDetailBody';

export function ScoutDetailScreen({ route }: RouteProps<'ScoutDetail'>) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const { scoutId } = route.params;
  const records = useScoutRecords(scoutId);
  if (!records) return <MissingScoutScreen title={t('scoutDetail.title')} />;
  return (
    <Screen
      title={t('scoutDetail.title')}
      actions={
        <TextButton
          label={t('common.edit')}
          onPress={() => navigation.navigate('ScoutForm', { scoutId })}
        />
      }
    >
      <ScoutDetailBody key={scoutId} records={records} />
    </Screen>
  );
}
