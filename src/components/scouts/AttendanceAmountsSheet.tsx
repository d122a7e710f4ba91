import { useState, type PropsWithChildren } from 'react';
import { getMaxServiceHours, type ActivityFormValues } from '@/domain/activities/activityForm';
import {
  applyAmounts,
  toAttendanceAmounts,
  type AttendanceAmounts,
} from '@/domain/activities/attendance';
import { MAX_NIGHT_COUNT } from '@/domain/records/fieldSchemas';
import type { Scout } from '@/domain/records/types';
import { getDisplayName, getPreferredName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { formatNumber, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { Stepper } from '../forms/Stepper';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';

const SERVICE_HOURS_STEP = 0.5;

interface AttendanceAmountsSheetProps extends PropsWithChildren {
  scout: Scout;
  activity: ActivityFormValues;
  amounts: AttendanceAmounts;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (amounts: AttendanceAmounts) => unknown;
  onClose: () => void;
}

/** Edits one scout's own nights and hours at `activity`. `children` are further actions. */
export function AttendanceAmountsSheet({
  scout,
  activity,
  amounts,
  submitLabel,
  isBusy,
  onSubmit,
  onClose,
  children,
}: AttendanceAmountsSheetProps) {
  const initialValues = applyAmounts(activity, amounts);
  const [nightCount, setNightCount] = useState(initialValues.nightCount);
  const [chosenServiceHours, setServiceHours] = useState(initialValues.serviceHours);
  const maxServiceHours = getMaxServiceHours(nightCount);
  const serviceHours = Math.min(chosenServiceHours, maxServiceHours);
  return (
    <Sheet
      title={getDisplayName(scout)}
      overline={joinDetails(activity.name, formatDate(activity.occurredOn))}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            label={submitLabel}
            isBusy={isBusy}
            onPress={() => onSubmit(toAttendanceAmounts(activity, { nightCount, serviceHours }))}
          />
          {children}
        </>
      }
    >
      <Panel>
        <Stepper
          label={t('activities.form.nightCount')}
          detail={t('activities.amounts.shared', { amount: formatNumber(activity.nightCount) })}
          value={nightCount}
          step={1}
          maxValue={MAX_NIGHT_COUNT}
          onChange={setNightCount}
        />
        <Stepper
          label={t('activities.form.serviceHours')}
          detail={t('activities.amounts.shared', { amount: formatNumber(activity.serviceHours) })}
          value={serviceHours}
          step={SERVICE_HOURS_STEP}
          maxValue={maxServiceHours}
          onChange={setServiceHours}
        />
      </Panel>
      <AppText variant="caption" tone="secondary">
        {t('activities.amounts.hint', { name: getPreferredName(scout) })}
      </AppText>
    </Sheet>
  );
}
