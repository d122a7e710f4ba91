import FileX from 'lucide-react-native/icons/file-x';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusPanel } from '@/components/ui/StatusPanel';
import type { ImportFileError } from '@/domain/imports/errors';
import { t } from '@/i18n';
import { formatFileError } from './formatters';

interface FileErrorStepProps {
  /** Absent when even the file's name could not be read. */
  fileName?: string;
  error: ImportFileError;
  onChooseAnotherFile: () => void;
}

export function FileErrorStep({ fileName, error, onChooseAnotherFile }: FileErrorStepProps) {
  return (
    <Screen title={t('imports.title')} subtitle={fileName}>
      <ScrollBody>
        <StatusPanel icon={FileX} tone="danger" {...formatFileError(error)}>
          <Button
            variant="primary"
            label={t('imports.chooseAnotherFile')}
            onPress={onChooseAnotherFile}
          />
        </StatusPanel>
        {fileName !== undefined && (
          <AppText variant="caption" tone="secondary" align="center">
            {t('imports.rejectedFile')}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}
