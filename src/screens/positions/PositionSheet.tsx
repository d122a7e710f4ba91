import { useTranslation } from 'react-i18next';
import { findPosition, POSITIONS, type Position } from '@/catalogue';
import { RadioChips } from '@/components/forms/RadioChips';
import { Sheet } from '@/components/overlays/Sheet';

const OPTIONS = POSITIONS.map(({ id, title }) => ({ value: id, label: title }));

interface PositionSheetProps {
  selectedId?: string;
  onSelect: (position: Position) => void;
  onClose: () => void;
}

export function PositionSheet({ selectedId, onSelect, onClose }: PositionSheetProps) {
  const { t } = useTranslation();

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
