import { useState } from 'react';
import { SaveButton } from '@/components/forms/SaveButton';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MAX_NAME_LENGTH } from '@/domain/records/fieldSchemas';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useCommit } from '@/hooks/useCommit';
import { useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function NameSettingScreen({ route }: RouteProps<'NameSetting'>) {
  const { settingName } = route.params;
  const savedName = useSettings()[settingName];
  const [name, setName] = useState(savedName);
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { closeScreen } = useDiscardGuard(name !== savedName);

  async function saveName() {
    if (await commitPlan(() => ({ changes: {}, settings: { [settingName]: name.trim() } })))
      closeScreen();
  }

  return (
    <Screen
      title={t(`settings.${settingName}.label`)}
      footer={<SaveButton isBusy={isSaving} onPress={saveName} />}
    >
      <ScrollBody>
        <TextField
          label={t(`settings.${settingName}.label`)}
          hint={t(`settings.${settingName}.hint`)}
          placeholder={t(`settings.${settingName}.placeholder`)}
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
