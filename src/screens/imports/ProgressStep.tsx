import FileDown from 'lucide-react-native/icons/file-down';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { t } from '@/i18n';

interface ProgressStepProps {
  phase: 'reading' | 'writing';
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ phase, fraction, onCancel }: ProgressStepProps) {
  const title = t(`imports.progress.${phase}.title`);
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <StatusPanel icon={FileDown} title={title} message={t(`imports.progress.${phase}.message`)}>
          <ProgressBar label={title} fraction={fraction} />
          <Button label={t('common.cancel')} onPress={onCancel} />
        </StatusPanel>
      </ScrollBody>
    </Screen>
  );
}
