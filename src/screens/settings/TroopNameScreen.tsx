import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '@/components/forms/SaveButton';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MAX_NAME_LENGTH } from '@/domain/records/schemas';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useCommit } from '@/hooks/useCommit';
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
