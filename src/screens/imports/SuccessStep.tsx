import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import { useMemo } from 'react';
import { ResultActions } from '@/components/history/ResultActions';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { groupBy } from '@/domain/arrays';
import type { ImportPreview } from '@/domain/imports/previewImport';
import { listAcceptedDifferences } from '@/domain/reconciliation/planReconciliation';
import type { Difference } from '@/domain/reconciliation/types';
import { formatNumber } from '@/formatting/text';
import { t } from '@/i18n';
import type { ReviewResult } from '@/store/commitReview';
import { MissingBirthDatesNotice } from './MissingBirthDatesNotice';

interface SuccessStepProps {
  fileName: string;
  preview: ImportPreview;
  result: ReviewResult;
  onUndone: () => void;
  onChooseAnotherFile: () => void;
  onChooseAnotherSheet?: () => void;
}

function getCountName({ pair, fieldName, operation }: Difference) {
  if (fieldName === 'deleted') return pair.collectionName;
  return operation === 'add' ? 'filledFields' : 'changedFields';
}

export function SuccessStep({
  fileName,
  preview,
  result: { comparison, choices, entryId },
  onUndone,
  onChooseAnotherFile,
  onChooseAnotherSheet,
}: SuccessStepProps) {
  const navigation = useNavigation();
  const differencesByCountName = useMemo(
    () => groupBy(listAcceptedDifferences(comparison, choices), getCountName),
    [comparison, choices],
  );
  return (
    <Screen
      title={t('imports.title')}
      subtitle={fileName}
      footer={
        <ResultActions entryId={entryId} onUndone={onUndone} onDone={() => navigation.goBack()} />
      }
    >
      <ScrollBody>
        <StatusPanel
          icon={Check}
          title={t('imports.success.title')}
          message={t('imports.success.message')}
        >
          {onChooseAnotherSheet && (
            <Button
              icon={Table}
              label={t('imports.sheets.importAnother')}
              onPress={onChooseAnotherSheet}
            />
          )}
          <Button
            icon={FolderOpen}
            label={t('imports.success.importAnotherFile')}
            onPress={onChooseAnotherFile}
          />
        </StatusPanel>
        <MissingBirthDatesNotice preview={preview} />
        <Section title={t('imports.success.additionsTitle')}>
          <Panel>
            {Array.from(differencesByCountName, ([name, { length }]) => {
              const title = t(`imports.success.counts.${name}`);
              const value = formatNumber(length);
              return (
                <ListRow
                  key={name}
                  accessible
                  role="group"
                  aria-label={`${title}: ${value}`}
                  title={title}
                  value={value}
                />
              );
            })}
          </Panel>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
