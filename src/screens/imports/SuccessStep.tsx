import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { ResultActions } from '@/components/history/ResultActions';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { StatusPanel } from '@/components/ui/StatusPanel';
import type { ImportTotals } from '@/domain/imports/importTotals';
import type { ImportFormat } from '@/domain/imports/types';
import { listAdditionRows } from './formatters';
import { MissingBirthDatesNotice } from './MissingBirthDatesNotice';

interface SuccessStepProps {
  fileName: string;
  format: ImportFormat;
  totals: ImportTotals;
  entryId: number | null;
  onUndone: () => void;
  onChooseAnotherFile: () => void;
}

export function SuccessStep({
  fileName,
  format,
  totals,
  entryId,
  onUndone,
  onChooseAnotherFile,
}: SuccessStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <ResultActions entryId={entryId} onUndone={onUndone} onDone={() => navigation.goBack()} />
      }
    >
      <ScrollBody>
        <StatusPanel
          icon={Check}
          title={t('imports.success.title')}
          message={t('imports.success.message', { fileName })}
        >
          <Button
            icon={FolderOpen}
            label={t('imports.success.importAnotherFile')}
            onPress={onChooseAnotherFile}
          />
        </StatusPanel>
        <MissingBirthDatesNotice format={format} scoutCount={totals.missingBirthDateCount} />
        <Section title={t('imports.success.additionsTitle')}>
          <Panel>
            {listAdditionRows(totals).map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </Panel>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
