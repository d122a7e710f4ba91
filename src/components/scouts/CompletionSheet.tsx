import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { getRequirement } from '@/catalogue';
import { useToday } from '@/context/contexts';
import {
  findCompletion,
  findKnownCompletionDate,
  getCompletionDate,
  type AdvancementItem,
} from '@/domain/advancement/completions';
import { validateEntryDate, type CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatItemName } from '@/formatting/advancement';
import { formatProvenance } from '@/formatting/records';
import { joinDetails } from '@/formatting/text';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { useCompletionActions } from '@/hooks/useCompletionActions';
import { t } from '@/i18n';
import { BadgeNotices } from '../badges/BadgeNotices';
import { BadgeProgressActions, type BadgeRouteName } from '../badges/BadgeProgressActions';
import { SaveButton } from '../forms/SaveButton';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CompletionDateField } from './CompletionDateField';

interface CompletionSheetProps {
  records: ScoutRecords;
  item: AdvancementItem;
  /** False omits the buttons that open a badge's requirements and start record. */
  hasProgressActions?: boolean;
  onClose: () => void;
  /** Called after `onClose` when the user saved or reset. */
  onCommitted?: () => void;
}

export function CompletionSheet({
  records: latestRecords,
  item,
  hasProgressActions = true,
  onClose,
  onCommitted,
}: CompletionSheetProps) {
  const navigation = useNavigation();
  const today = useToday();
  // The records at opening, so that a save does not resize the sheet while it closes.
  const [records] = useState(latestRecords);
  const savedDate = findKnownCompletionDate(records, item);
  const completion = findCompletion(records, item);
  const [date, setDate] = useState(completion ? savedDate : today);

  const { scout } = records;
  const itemName = formatItemName(item);
  const isBadge = item.type === 'badge';
  // On a small screen the details follow the date, so that the date stays in view.
  const isCompact = useIsCompactLayout();
  const details = !isBadge && <AppText tone="secondary">{getRequirement(item.id).details}</AppText>;
  const dateError = date && validateEntryDate(date, today, scout.birthDate);

  function openBadgeScreen(routeName: BadgeRouteName) {
    onClose();
    navigation.navigate(routeName, { scoutId: scout.id, badgeId: item.id });
  }

  return (
    <Sheet
      overline={joinDetails(
        getFullName(scout),
        isBadge ? t('scoutDetail.completion.meritBadge') : itemName,
      )}
      title={isBadge ? itemName : getRequirement(item.id).label}
      onClose={onClose}
      footer={
        <>
          <CompletionButtons
            records={records}
            item={item}
            date={dateError ? null : date}
            onCommitted={() => {
              onClose();
              onCommitted?.();
            }}
          />
          {isBadge && hasProgressActions && (
            <BadgeProgressActions
              records={records}
              badgeId={item.id}
              onNavigate={openBadgeScreen}
            />
          )}
        </>
      }
    >
      {isBadge && <BadgeNotices records={records} badgeId={item.id} />}
      {!isCompact && details}
      <CompletionDateField
        records={records}
        items={[item]}
        date={date}
        hint={completion && date === savedDate ? formatProvenance(completion) : undefined}
        onChange={setDate}
      />
      {isCompact && details}
    </Sheet>
  );
}

interface CompletionButtonsProps extends Pick<CompletionSheetProps, 'records' | 'item'> {
  /** Null while the entered date is invalid. */
  date: CalendarDate | null;
  onCommitted: () => void;
}

/** Holds the busy state of a save, which would otherwise render the whole sheet and delay the write. */
function CompletionButtons({ records, item, date, onCommitted }: CompletionButtonsProps) {
  const { saveCompletion, resetCompletion, isSaving } = useCompletionActions(
    records,
    item,
    onCommitted,
  );
  const isCompleted = getCompletionDate(records, item) !== null;
  return (
    <>
      <SaveButton
        label={
          item.type === 'badge' && !isCompleted ? t('badges.scoutBadge.saveEarned') : undefined
        }
        isBusy={isSaving}
        isDisabled={!date}
        onPress={() => date && saveCompletion(date)}
      />
      {isCompleted && (
        <Button
          icon={RotateCcw}
          label={t('scoutDetail.completion.reset')}
          onPress={resetCompletion}
        />
      )}
    </>
  );
}
