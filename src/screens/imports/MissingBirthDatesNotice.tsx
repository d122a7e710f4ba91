import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import type { ImportFormat } from '@/domain/imports/types';

interface MissingBirthDatesNoticeProps {
  format: ImportFormat;
  scoutCount: number;
}

export function MissingBirthDatesNotice({ format, scoutCount }: MissingBirthDatesNoticeProps) {
  const { t } = useTranslation();
  if (scoutCount === 0) return null;
  const messageKey = format === 'rosterReport' ? 'rosterReportMessage' : 'message';
  return (
    <Callout
      tone="warning"
      title={t('imports.missingBirthDates.title', { count: scoutCount })}
      message={t(`imports.missingBirthDates.${messageKey}`)}
    />
  );
}
