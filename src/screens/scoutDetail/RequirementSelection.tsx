import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Requirement } from '@/catalogue';
import { SelectionSummary } from '@/components/forms/SelectionRows';
import { PanelList } from '@/components/layout/PanelList';
import { ScreenFooter } from '@/components/layout/Screen';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { findRequirementHint } from '@/domain/eligibility/requirementHints';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatHint } from '@/formatting/eligibility';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useRuleContext } from '@/hooks/useRuleContext';
import { t } from '@/i18n';
import { createSelectionStore, type SelectionStore } from '@/store/selectionStore';
import { MultipleCompletionSheet } from './MultipleCompletionSheet';

const getRequirementId = ({ id }: Requirement) => id;

interface RequirementSelectionProps {
  records: ScoutRecords;
  onClose: () => void;
}

/** Replaces the Ranks tab's list while the user selects incomplete requirements of the next rank. */
export function RequirementSelection({ records, onClose }: RequirementSelectionProps) {
  const [selection] = useState(() => createSelectionStore());
  // The records at opening, so that a save does not resize the sheet while it closes.
  const [sheetContent, setSheetContent] = useState<{
    records: ScoutRecords;
    requirements: Requirement[];
  } | null>(null);
  const selectedIds = useStore(selection, (state) => state.selectedIds);
  const { incompleteRequirements } = getRankProgress(records);
  const requirements = incompleteRequirements.filter(({ id }) => selectedIds.has(id));
  useDiscardGuard(requirements.length > 0);
  // The toast of an earlier save would cover the footer.
  const { hideToast } = useFeedback();
  useEffect(() => hideToast(), [hideToast]);

  const renderRow = useCallback(
    (requirement: Requirement) => (
      <SelectableRequirementRow records={records} requirement={requirement} selection={selection} />
    ),
    [records, selection],
  );

  return (
    <>
      <PanelList
        sections={[{ key: 'incomplete', data: incompleteRequirements }]}
        getRowKey={getRequirementId}
        renderRow={renderRow}
        isHeaderAttached
        header={
          <SelectionSummary
            listedIds={incompleteRequirements.map(getRequirementId)}
            selection={selection}
          />
        }
      />
      <ScreenFooter>
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="primary"
            label={t('scoutDetail.toolbar.complete', { count: requirements.length })}
            isDisabled={requirements.length === 0}
            onPress={() => setSheetContent({ records, requirements })}
          />
        </ButtonRow>
      </ScreenFooter>
      {sheetContent && (
        <MultipleCompletionSheet
          {...sheetContent}
          onClose={() => setSheetContent(null)}
          onCommitted={onClose}
        />
      )}
    </>
  );
}

interface SelectableRequirementRowProps {
  records: ScoutRecords;
  requirement: Requirement;
  selection: SelectionStore;
}

function SelectableRequirementRow({
  records,
  requirement,
  selection,
}: SelectableRequirementRowProps) {
  const hint = findRequirementHint(records, requirement, useRuleContext());
  const isSelected = useStore(selection, (state) => state.selectedIds.has(requirement.id));
  return (
    <RequirementCheckboxRow
      requirement={requirement}
      detail={formatHint(hint)}
      detailTone={hint?.isMet ? 'accent' : 'secondary'}
      isChecked={isSelected}
      isHighlighted={isSelected}
      onPress={() => selection.getState().setSelected([requirement.id], !isSelected)}
    />
  );
}
