import Check from 'lucide-react-native/icons/check';
import { t } from '@/i18n';
import { Button } from '../ui/Button';

interface SaveButtonProps {
  label?: string;
  isBusy: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function SaveButton({ label, ...props }: SaveButtonProps) {
  return <Button variant="primary" icon={Check} label={label ?? t('common.save')} {...props} />;
}
