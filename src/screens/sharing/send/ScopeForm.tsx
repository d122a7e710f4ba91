import { RadioChips } from '@/components/forms/RadioChips';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { countTroopRecords } from '@/domain/sharing/snapshot';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { RelayUnavailableCallout } from '../ShareCallouts';
import { SnapshotCountsSection } from '../SnapshotCountsSection';
import { SCOPE_TYPES, type SendFlow } from './useSendFlow';

export function ScopeForm({ flow }: { flow: SendFlow }) {
  const header = (
    <>
      {!flow.hasRelay && <RelayUnavailableCallout />}
      {(flow.scopeType === 'troop' || flow.isShareBack) && (
        <RadioChips
          label={t('sharing.send.scopeLabel')}
          options={SCOPE_TYPES.map((value) => ({ value, label: t(`sharing.send.scope.${value}`) }))}
          value={flow.scopeType}
          onChange={flow.setScopeType}
        />
      )}
    </>
  );
  if (flow.scopeType === 'scouts') {
    return (
      <ScoutPicker
        roster={flow.roster}
        selection={flow.selection}
        header={header}
        prompt={flow.isShareBack ? t('sharing.send.scopeHint.received') : undefined}
        footer={<Callout message={t('sharing.send.scopeHint.scouts')} />}
      />
    );
  }
  return (
    <ScrollBody>
      <Stack>
        {header}
        <AppText variant="caption" tone="secondary">
          {t('sharing.send.scopeHint.troop')}
        </AppText>
      </Stack>
      <TroopCounts />
      {flow.hasRelay && (
        <Callout title={t('sharing.send.methodTitle')} message={t('sharing.send.methodMessage')} />
      )}
    </ScrollBody>
  );
}

function TroopCounts() {
  return <SnapshotCountsSection counts={countTroopRecords(useTroop())} />;
}
