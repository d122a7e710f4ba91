import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { StatusPanel } from '@/components/ui/StatusPanel';
import type { SnapshotCounts } from '@/domain/sharing/snapshot';
import { t } from '@/i18n';
import type { ClosedShareState } from '@/services/sharing/shareClient';
import { SnapshotCountsSection } from '../SnapshotCountsSection';
import type { SendFlow } from './useSendFlow';

interface ClosedShareProps {
  flow: SendFlow;
  state: ClosedShareState;
  counts: SnapshotCounts;
}

export function ClosedShare({ flow, state, counts }: ClosedShareProps) {
  const navigation = useNavigation();
  const isReceived = state === 'received';
  return (
    <ScrollBody>
      <StatusPanel
        icon={isReceived ? Check : TimerOff}
        tone={isReceived ? 'accent' : 'warning'}
        title={t(`sharing.closedShare.${state}.title`)}
        message={t(`sharing.closedShare.${state}.message`)}
      >
        {!isReceived && (
          <Button
            variant="primary"
            label={t('sharing.closedShare.newCode')}
            onPress={flow.createShare}
          />
        )}
        <Button
          variant={isReceived ? 'primary' : 'secondary'}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
        {isReceived && (
          <Button label={t('sharing.closedShare.sendAgain')} onPress={flow.startNextShare} />
        )}
      </StatusPanel>
      {isReceived && <SnapshotCountsSection counts={counts} />}
    </ScrollBody>
  );
}
