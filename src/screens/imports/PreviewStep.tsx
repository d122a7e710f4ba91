import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { listUnansweredMatches } from '@/domain/imports/previewImport';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { t } from '@/i18n';
import { layoutStyles } from '@/theme';
import { ChangesTab } from './ChangesTab';
import { ColumnsTab } from './ColumnsTab';
import { EditStep, type EditSubject } from './EditStep';
import { ImportButton } from './ImportButton';
import { getPriorityTab, TAB_NAMES } from './previewTabs';
import { ScoutsTab } from './ScoutsTab';
import { SkippedTab } from './SkippedTab';
import type { TableImportState } from './useTableImport';

interface PreviewStepProps {
  fileName: string;
  state: TableImportState;
  onChooseAnotherFile: () => void;
  onChooseAnotherSheet?: () => void;
}

export function PreviewStep({
  fileName,
  state,
  onChooseAnotherFile,
  onChooseAnotherSheet,
}: PreviewStepProps) {
  const { preview, options, review } = state;
  const [tabName, setTabName] = useState(() => getPriorityTab(preview));
  const [editSubject, setEditSubject] = useState<EditSubject | null>(null);
  const closeEditStep = () => setEditSubject(null);
  useDiscardGuard(state.hasAnswers, editSubject ? closeEditStep : undefined);

  const questionCount =
    listUnansweredMatches(preview).length + Number(preview.hasOriginQuestion && !options.origin);
  const isEmpty = questionCount + review.comparison.listedDifferences.length === 0;
  const chooseAction = onChooseAnotherSheet
    ? { icon: Table, label: t('imports.sheets.chooseAnother'), onPress: onChooseAnotherSheet }
    : { icon: FolderOpen, label: t('imports.chooseAnotherFile'), onPress: onChooseAnotherFile };

  function renderFooter() {
    if (isEmpty) return <Button {...chooseAction} isBusy={state.isReading} />;
    if (questionCount === 0) return <ImportButton state={state} />;
    return (
      <Button
        label={t('imports.unanswered', { count: questionCount })}
        onPress={() => setTabName(getPriorityTab(preview))}
      />
    );
  }

  return (
    <>
      {/* The tabs stay mounted during an edit, so that their list keeps its position. */}
      <View style={editSubject ? styles.hidden : layoutStyles.fill}>
        <Screen
          title={t('imports.title')}
          subtitle={fileName}
          actions={!isEmpty && <IconButton {...chooseAction} />}
          footer={renderFooter()}
        >
          <UnderlineTabs
            tabs={TAB_NAMES.map((name) => ({ value: name, label: t(`imports.tabs.${name}`) }))}
            value={tabName}
            onChange={setTabName}
          />
          {tabName === 'changes' && <ChangesTab state={state} onShowTab={setTabName} />}
          {tabName === 'scouts' && (
            <ScoutsTab state={state} onEdit={(match) => setEditSubject({ type: 'scout', match })} />
          )}
          {tabName === 'columns' && (
            <ColumnsTab
              file={preview.file}
              onChange={state.updateLayout}
              onEdit={(column) => setEditSubject({ type: 'column', column })}
            />
          )}
          {tabName === 'skipped' && <SkippedTab state={state} />}
        </Screen>
      </View>
      {editSubject && <EditStep subject={editSubject} state={state} onClose={closeEditStep} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
