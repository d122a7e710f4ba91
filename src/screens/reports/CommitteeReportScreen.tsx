import { useMemo, useState } from 'react';
import { DateField } from '@/components/forms/DateField';
import { RadioChips } from '@/components/forms/RadioChips';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { useToday } from '@/context/contexts';
import {
  getPresetRange,
  RANGE_PRESETS,
  type DateRange,
  type RangePreset,
} from '@/domain/advancement/committee';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { buildCommitteeReport } from '@/reports/builders/committeeReport';

export function CommitteeReportScreen() {
  const troop = useTroop();
  const today = useToday();
  // A preset is kept by name, so that its dates follow the calendar while the screen stays open.
  const [selection, setSelection] = useState<RangePreset | DateRange>('thisMonth');
  const [isStatusIncluded, setIsStatusIncluded] = useState(false);
  const { start, end } =
    typeof selection === 'string' ? getPresetRange(selection, today) : selection;
  const statusDate = isStatusIncluded ? today : undefined;

  const title = t('reports.committee.title');
  const report = useMemo(
    () => (start <= end ? buildCommitteeReport(troop, { start, end }, statusDate) : null),
    [troop, start, end, statusDate],
  );

  return (
    <Screen title={title} actions={report && <ReportActions buildReport={() => report} />}>
      <ReportList
        report={report ?? { title, sections: [] }}
        minHeaderHeight={300}
        header={
          <>
            <RadioChips
              label={t('reports.committee.presetsLabel')}
              options={RANGE_PRESETS.map((value) => ({
                value,
                label: t(`reports.committee.presets.${value}`),
              }))}
              value={typeof selection === 'string' ? selection : undefined}
              onChange={(preset) => setSelection(preset)}
              isScrollable
            />
            <DateField
              label={t('reports.committee.start')}
              value={start}
              onChange={(date) => setSelection({ start: date, end })}
              errorMessage={report ? undefined : t('reports.committee.startAfterEnd')}
            />
            <DateField
              label={t('reports.committee.end')}
              value={end}
              onChange={(date) => setSelection({ start, end: date })}
            />
            <SwitchRow
              title={t('reports.committee.includeStatus')}
              detail={t('reports.committee.includeStatusHint')}
              isOn={isStatusIncluded}
              onChange={setIsStatusIncluded}
            />
          </>
        }
      />
    </Screen>
  );
}
