import { Screen } from '@/components/layout/Screen';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { TextButton } from '@/components/ui/TextButton';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { getDisplayName } from '@/domain/scouts/names';
import { useCreateLink } from '@/hooks/useLinks';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { formatNextRank } from './formatNextRank';
import { ScoutDetailBody } from './ScoutDetailBody';

export function ScoutDetailScreen({ route }: RouteProps<'ScoutDetail'>) {
  const createLink = useCreateLink();
  const { scoutId } = route.params;
  const records = useScoutRecords(scoutId);
  if (!records) return <MissingScoutScreen title={t('scoutDetail.title')} />;

  const progress = getRankProgress(records);
  return (
    <Screen
      title={getDisplayName(records.scout)}
      subtitle={formatNextRank(progress) ?? progress.currentRank?.title}
      actions={
        <TextButton
          isInHeader
          label={t('common.edit')}
          onPress={createLink('ScoutForm', { scoutId })}
        />
      }
    >
      <ScoutDetailBody key={scoutId} records={records} />
    </Screen>
  );
}
