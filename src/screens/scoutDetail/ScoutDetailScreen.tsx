import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingScoutScreen } from '@/components/MissingScoutScreen';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useScoutRecords } from '@/hooks/useTroop';
import { ScoutDetailBody } from './ScoutDetailBody';

export function ScoutDetailScreen({ route }: StaticScreenProps<{ scoutId: string }>) {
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
