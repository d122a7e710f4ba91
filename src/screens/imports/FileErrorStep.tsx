import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusPanel } from '@/components/ui/StatusPanel';
import type { ImportFileError } from '@/domain/imports/errors';
import { MAX_FILE_MEGABYTES } from '@/domain/imports/fileChecks';

interface FileErrorStepProps {
  /** Absent when even the file's name could not be read. */
  fileName?: string;
  error: ImportFileError;
  onChooseAnotherFile: () => void;
}

export function FileErrorStep({ fileName, error, onChooseAnotherFile }: FileErrorStepProps) {
  const { t } = useTranslation();
  const { code, value } = error;
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <StatusPanel
          icon={FileX}
          tone="danger"
          title={t(`imports.errors.${code}.title`)}
          message={t(`imports.errors.${code}.message`, { value, maxMegabytes: MAX_FILE_MEGABYTES })}
        >
          <Button
            variant="primary"
            label={t('imports.chooseAnotherFile')}
            onPress={onChooseAnotherFile}
          />
        </StatusPanel>
        {fileName !== undefined && (
          <AppText variant="caption" tone="secondary" align="center">
            {t('imports.rejectedFile', { fileName })}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}
