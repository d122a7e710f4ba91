import { CheckboxRow } from '@/components/forms/Checkbox';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Panel } from '@/components/ui/Panel';
import { formatScoutNames } from '@/formatting/scouts';
import { useSelectedScouts } from '@/hooks/useSelectedScouts';
import { t } from '@/i18n';
import { ShareFailureCallout } from '../ShareCallouts';
import type { SendFlow } from './useSendFlow';

/** The footer is pinned, so each line of names takes height from the scout list. */
const MAX_NAME_COUNT = 2;

export function SendActions({ flow }: { flow: SendFlow }) {
  const scouts = useSelectedScouts(flow.roster, flow.selection);
  const isScopeEmpty = flow.scopeType === 'scouts' && scouts.length === 0;
  return (
    <>
      {flow.uploadFailure && <ShareFailureCallout failure={flow.uploadFailure} />}
      {flow.scopeType === 'scouts' && scouts.length > 0 && (
        <Panel>
          <CheckboxRow
            title={t('sharing.send.includeNotes')}
            detail={t('sharing.send.contents.scouts', {
              names: formatScoutNames(scouts, MAX_NAME_COUNT),
            })}
            isChecked={flow.includesNotes}
            isHighlighted={false}
            onPress={() => flow.setIncludesNotes(!flow.includesNotes)}
          />
        </Panel>
      )}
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
