import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { FileFlow } from '../imports/FileFlow';

export function RestoreBackupScreen() {
  return <FileFlow InitialStep={ChooseBackupStep} />;
}

function ChooseBackupStep({ onChooseFile }: { onChooseFile: () => void }) {
  return (
    <Screen title={t('sharing.restore.title')}>
      <ScrollBody>
        <EmptyState
          icon={ArchiveRestore}
          title={t('sharing.restore.heading')}
          message={t('sharing.restore.message')}
        >
          <Button
            variant="primary"
            icon={FolderOpen}
            label={t('sharing.restore.action')}
            onPress={onChooseFile}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
