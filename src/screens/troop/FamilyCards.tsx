import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { formatInstantDate } from '@/formatting/dates';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster, useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SPACING } from '@/theme';
import { ScoutCard } from './ScoutCard';

export function FamilyCards() {
  const roster = useActiveRoster();
  const createLink = useCreateLink();
  const { lastReceivedAt } = useSettings();
  return (
    <Stack>
      {roster.map((records) => (
        <ScoutCard key={records.scout.id} records={records} />
      ))}
      <View style={styles.footer}>
        <AppText variant="caption" tone="secondary">
          {lastReceivedAt
            ? t('troop.family.lastReceived', { date: formatInstantDate(lastReceivedAt) })
            : t('troop.family.neverReceived')}
        </AppText>
        <TextButton
          label={t('sharing.enterCode')}
          onPress={createLink('ShareData', { initialTab: 'receive' })}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.small,
  },
});
