import { ScrollBody } from '@/components/layout/ScrollBody';
import { NoScouts } from '@/components/scouts/NoScouts';
import { t } from '@/i18n';
import { TransferProgress } from '../TransferProgress';
import { ClosedShare } from './ClosedShare';
import { OpenShare } from './OpenShare';
import { ScopeForm } from './ScopeForm';
import type { SendFlow } from './useSendFlow';

export function SendBody({ flow }: { flow: SendFlow }) {
  const { share, isChoosingScope, uploadFraction } = flow;
  if (isChoosingScope) return <ScopeForm flow={flow} />;
  if (share?.state === 'open') return <OpenShare flow={flow} share={share} />;
  if (share) return <ClosedShare flow={flow} state={share.state} counts={share.counts} />;
  return (
    <ScrollBody>
      {uploadFraction === null ? (
        <NoScouts message={t('sharing.send.noScoutsMessage')} />
      ) : (
        <TransferProgress
          direction="upload"
          fraction={uploadFraction}
          onCancel={flow.abortUpload}
        />
      )}
    </ScrollBody>
  );
}
