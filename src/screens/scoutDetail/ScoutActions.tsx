import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useTroopStore } from '@/context/contexts';
import { getScoutRecords } from '@/domain/records/troop';
import { useCreateLink } from '@/hooks/useLinks';
import { useReportActions } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { t } from '@/i18n';
import { buildIndividualReport } from '@/reports/builders/individualReport';

interface ScoutActionsProps {
  scoutId: string;
  onAddBadge: () => void;
}

/** Reads the scout's records only when Email is pressed, so a sign-off does not render the buttons. */
export const ScoutActions = memo(function ScoutActions({ scoutId, onAddBadge }: ScoutActionsProps) {
  const createLink = useCreateLink();
  const troopStore = useTroopStore();
  const ruleContext = useRuleContext();
  const { emailReport, isBusy } = useReportActions(() =>
    buildIndividualReport(getScoutRecords(troopStore.getState().troop, scoutId), ruleContext),
  );
  return (
    <Stack direction="row" gap="small" style={styles.actions}>
      <Button label={t('scoutDetail.addBadge')} onPress={onAddBadge} style={styles.action} />
      <Button
        label={t('scoutDetail.report')}
        onPress={createLink('IndividualReport', { scoutId })}
        style={styles.action}
      />
      <Button
        label={t('reports.email')}
        isBusy={isBusy}
        onPress={emailReport}
        style={styles.action}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: 5 },
});
