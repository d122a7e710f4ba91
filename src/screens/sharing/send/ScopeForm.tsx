import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { RadioChips } from '@/components/forms/RadioChips';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Callout } from '@/components/ui/Callout';
import { selectSnapshotRecords } from '@/domain/sharing/createSnapshot';
import { countSnapshotRecords } from '@/domain/sharing/snapshot';
import { useTroop } from '@/hooks/useTroop';
import { RelayUnavailableCallout } from '../ShareCallouts';
import { SnapshotCountsSection } from '../SnapshotCountsSection';
import { SCOPE_TYPES, type SendFlow } from './useSendFlow';

export function ScopeForm({ flow }: { flow: SendFlow }) {
  const { t } = useTranslation();
  const hintKey = flow.isShareBack && flow.scopeType === 'scouts' ? 'received' : flow.scopeType;
  const header = (
    <>
      {!flow.hasRelay && <RelayUnavailableCallout />}
      <Field label={t('sharing.send.scopeLabel')} hint={t(`sharing.send.scopeHint.${hintKey}`)}>
        <RadioChips
          label={t('sharing.send.scopeLabel')}
          options={SCOPE_TYPES.map((value) => ({ value, label: t(`sharing.send.scope.${value}`) }))}
          value={flow.scopeType}
          onChange={flow.setScopeType}
        />
      </Field>
    </>
  );
  if (flow.scopeType === 'scouts') {
    return <ScoutPicker roster={flow.roster} selection={flow.selection} header={header} />;
  }
  return (
    <ScrollBody>
      {header}
      <TroopCounts />
      {flow.hasRelay && (
        <Callout title={t('sharing.send.methodTitle')} message={t('sharing.send.methodMessage')} />
      )}
    </ScrollBody>
  );
}

function TroopCounts() {
  const troop = useTroop();
  const counts = useMemo(
    () => countSnapshotRecords(selectSnapshotRecords(troop, { type: 'troop' })),
    [troop],
  );
  return <SnapshotCountsSection counts={counts} />;
}
