import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Stack } from '@/components/ui/Stack';
import { useServices } from '@/context/contexts';
import { parseShareCode } from '@/domain/sharing/shareCode';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCreateLink } from '@/hooks/useLinks';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { t } from '@/i18n';
import type { ShareClient, ShareFailure } from '@/services/sharing/shareClient';
import { RelayUnavailableCallout, ShareFailureCallout } from './ShareCallouts';

export function ReceiveForm({ hasOpenShare }: { hasOpenShare: boolean }) {
  const createLink = useCreateLink();
  const { shareClient } = useServices();
  return (
    <ScrollBody>
      {shareClient ? (
        <CodeForm shareClient={shareClient} hasOpenShare={hasOpenShare} />
      ) : (
        <RelayUnavailableCallout />
      )}
      <Panel>
        <MenuRow
          icon={FileDown}
          title={t('sharing.receive.fileTitle')}
          detail={t('sharing.receive.fileDetail')}
          onPress={createLink('ImportFile')}
        />
      </Panel>
    </ScrollBody>
  );
}

function CodeForm({
  shareClient,
  hasOpenShare,
}: {
  shareClient: ShareClient;
  hasOpenShare: boolean;
}) {
  const navigation = useTabNavigation();
  const { runAction, isBusy } = useAsyncAction();
  const [input, setInput] = useState('');
  const [failure, setFailure] = useState<ShareFailure | null>(null);
  const [inputError, setInputError] = useState<string>();

  function changeInput(text: string) {
    setInput(text);
    setInputError(undefined);
    setFailure(null);
  }

  async function previewShare() {
    const code = parseShareCode(input);
    if (!code || shareClient.isOwnCode(code)) {
      setInputError(code ? t('transfer.ownCode') : t('sharing.receive.invalidCode'));
      return;
    }
    setFailure(null);
    const result = await shareClient.previewShare(code);
    if (result.failure) {
      setFailure(result.failure);
      return;
    }
    setInput('');
    Keyboard.dismiss();
    if (!navigation.isFocused()) return;
    const tabStackKey = hasOpenShare ? null : navigation.getState().key;
    navigation.navigate('ReceiveShare', { code, counts: result.value.counts, tabStackKey });
  }

  return (
    <Stack>
      <TextField
        label={t('sharing.receive.codeLabel')}
        hint={t('sharing.receive.codeHint')}
        errorMessage={inputError}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={() => void runAction(previewShare)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
      />
      {failure && <ShareFailureCallout failure={failure} />}
      <Button
        variant="primary"
        label={t('sharing.receive.continue')}
        isBusy={isBusy}
        onPress={() => runAction(previewShare)}
      />
    </Stack>
  );
}
