import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function SaveButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="primary"
      icon={Check}
      label={t('common.save')}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
