import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel, PanelCell } from '@/components/ui/Panel';
import { formatScoutNames } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useSelectedScouts } from '@/hooks/useSelectedScouts';
import { t } from '@/i18n';
import { SnapshotCountsSection } from '../SnapshotCountsSection';
import { Countdown } from './Countdown';
import { ShareCode } from './ShareCode';
import type { SendFlow } from './useSendFlow';
import type { OutgoingShare } from './useSharePolling';

export function OpenShare({ flow, share }: { flow: SendFlow; share: OutgoingShare }) {
  const scouts = useSelectedScouts(flow.roster, flow.selection);
  const includesNotes = flow.scopeType === 'troop' || flow.includesNotes;
  return (
    <ScrollBody>
      <Panel>
        <PanelCell>
          <AppText variant="caption" tone="secondary" align="center">
            {t('sharing.openShare.instructions')}
          </AppText>
          <ShareCode code={share.code} />
          <AppText variant="label" align="center">
            {joinDetails(
              t(`sharing.send.contents.${flow.scopeType}`, { names: formatScoutNames(scouts) }),
              includesNotes ? t('sharing.send.withNotes') : t('sharing.send.withoutNotes'),
            )}
          </AppText>
          <Countdown expiresAtMs={share.expiresAtMs} lifetimeMs={share.lifetimeMs} />
        </PanelCell>
      </Panel>
      {share.hasPollFailed && (
        <Callout
          tone="warning"
          title={t('sharing.openShare.statusUnknownTitle')}
          message={t('sharing.openShare.statusUnknownMessage')}
        />
      )}
      <SnapshotCountsSection counts={share.counts} />
      <Button
        label={t('sharing.openShare.cancel')}
        isBusy={flow.isRequestPending}
        onPress={flow.cancelShare}
      />
      <Panel>
        <MenuRow
          icon={Bluetooth}
          title={t('sharing.openShare.fileTitle')}
          detail={t('sharing.openShare.fileDetail')}
          isBusy={flow.isSendingFile}
          onPress={flow.sendFile}
        />
      </Panel>
    </ScrollBody>
  );
}
