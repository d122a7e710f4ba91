import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ShareFailureCallout } from '../ShareCallouts';
import type { SendFlow } from './useSendFlow';

export function SendActions({ flow }: { flow: SendFlow }) {
  const { t } = useTranslation();
  const hasSelection = useStore(flow.selection, (state) => state.selectedIds.size > 0);
  const isScopeEmpty = flow.scopeType === 'scouts' && !hasSelection;
  return (
    <>
      {flow.uploadFailure && <ShareFailureCallout failure={flow.uploadFailure} />}
      <ButtonRow>
        <Button
          variant={flow.hasRelay ? 'secondary' : 'primary'}
          label={t('sharing.send.sendFile')}
          isBusy={flow.isSendingFile}
          isDisabled={isScopeEmpty}
          onPress={flow.sendFile}
        />
        {flow.hasRelay && (
          <Button
            variant="primary"
            label={t('sharing.send.getCode')}
            isBusy={flow.isRequestPending}
            isDisabled={isScopeEmpty}
            onPress={flow.createShare}
          />
        )}
      </ButtonRow>
    </>
  );
}
