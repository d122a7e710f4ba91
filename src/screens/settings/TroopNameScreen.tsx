import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '@/components/SaveButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/domain/records/schemas';
import { useCommit } from '@/hooks/useCommit';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSettings } from '@/hooks/useTroop';

export function TroopNameScreen() {
  const { t } = useTranslation();
  const savedName = useSettings().troopName;
  const [name, setName] = useState(savedName);
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { closeScreen } = useDiscardGuard(name !== savedName);

  async function saveName() {
    if (await commitPlan(() => ({ changes: {}, settings: { troopName: name.trim() } })))
      closeScreen();
  }

  return (
    <Screen
      title={t('settings.troopName.label')}
      footer={<SaveButton isBusy={isSaving} onPress={saveName} />}
    >
      <ScrollBody>
        <TextField
          label={t('settings.troopName.label')}
          hint={t('settings.troopName.hint')}
          placeholder={t('settings.troopName.placeholder')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={() => void saveName()}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="done"
          autoFocus
        />
      </ScrollBody>
    </Screen>
  );
}
