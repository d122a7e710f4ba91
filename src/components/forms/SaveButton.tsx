import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

interface SaveButtonProps {
  label?: string;
  isBusy: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function SaveButton({ label, ...props }: SaveButtonProps) {
  const { t } = useTranslation();
  return <Button variant="primary" icon={Check} label={label ?? t('common.save')} {...props} />;
}
