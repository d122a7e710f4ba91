import Undo2 from 'lucide-react-native/icons/undo-2';
import { useUndo } from '@/hooks/useUndo';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface ResultActionsProps {
  /** Null when the write changed nothing. */
  entryId: number | null;
  onUndone: () => void;
  onDone: () => void;
}

/** The footer of a screen that reports a committed write. */
export function ResultActions({ entryId, onUndone, onDone }: ResultActionsProps) {
  const { isUndoing, undoEntry } = useUndo();

  async function handleUndo(id: number) {
    if (await undoEntry(id)) onUndone();
  }

  return (
    <ButtonRow>
      {entryId !== null && (
        <Button
          icon={Undo2}
          label={t('common.undo')}
          isBusy={isUndoing}
          onPress={() => handleUndo(entryId)}
        />
      )}
      <Button variant="primary" label={t('common.done')} onPress={onDone} />
    </ButtonRow>
  );
}
