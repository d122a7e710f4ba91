import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { RadioChips } from '@/components/forms/RadioChips';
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
import { buildCommitteeReport } from '@/reports/builders/committeeReport';

export function CommitteeReportScreen() {
  const { t } = useTranslation();
  const troop = useTroop();
  const today = useToday();
  const [preset, setPreset] = useState<RangePreset | undefined>('thisMonth');
  const [range, setRange] = useState(() => getPresetRange('thisMonth', today));

  const title = t('reports.committee.title');
  const report = useMemo(
    () => (range.start <= range.end ? buildCommitteeReport(troop, range, today) : null),
    [troop, range, today],
  );

  function selectRange(nextRange: DateRange, nextPreset?: RangePreset) {
    setRange(nextRange);
    setPreset(nextPreset);
  }

  return (
    <Screen title={title} actions={report && <ReportActions buildReport={() => report} />}>
      <ReportList
        report={report ?? { title, sections: [] }}
        header={
          <>
            <RadioChips
              label={t('reports.committee.presetsLabel')}
              options={RANGE_PRESETS.map((value) => ({
                value,
                label: t(`reports.committee.presets.${value}`),
              }))}
              value={preset}
              onChange={(value) => selectRange(getPresetRange(value, today), value)}
              isScrollable
            />
            <DateField
              label={t('reports.committee.start')}
              value={range.start}
              onChange={(start) => selectRange({ ...range, start })}
              errorMessage={report ? undefined : t('reports.committee.startAfterEnd')}
            />
            <DateField
              label={t('reports.committee.end')}
              value={range.end}
              onChange={(end) => selectRange({ ...range, end })}
            />
          </>
        }
      />
    </Screen>
  );
}
