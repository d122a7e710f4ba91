import { findPosition, POSITIONS, type Position } from '@/catalogue';
import { RadioChips } from '@/components/forms/RadioChips';
import { Sheet } from '@/components/overlays/Sheet';
import { t } from '@/i18n';

const OPTIONS = POSITIONS.map(({ id, title }) => ({ value: id, label: title }));

interface PositionSheetProps {
  selectedId?: string;
  onSelect: (position: Position) => void;
  onClose: () => void;
}

export function PositionSheet({ selectedId, onSelect, onClose }: PositionSheetProps) {
  function selectPosition(positionId: string) {
    const position = findPosition(positionId);
    if (position) onSelect(position);
    onClose();
  }

  return (
    <Sheet title={t('activities.position.choose')} onClose={onClose}>
      <RadioChips
        label={t('activities.position.label')}
        options={OPTIONS}
        value={selectedId}
        onChange={selectPosition}
      />
    </Sheet>
  );
}
