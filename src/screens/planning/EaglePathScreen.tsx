import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { getFullName } from '@/domain/scouts/names';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildEaglePathReport } from '@/reports/builders/eaglePathReport';
import { getEagleStatus } from '@/reports/builders/eagleStatus';
import { ProfileDateSheet } from './ProfileDateSheet';

export function EaglePathScreen({ route }: RouteProps<'EaglePath'>) {
  const navigation = useTabNavigation();
  const ruleContext = useRuleContext();
  const { scoutId } = route.params;
  const records = useScoutRecords(scoutId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('planning.eagle.title');
  if (!records) return <MissingScoutScreen title={title} />;

  const report = buildEaglePathReport(records, ruleContext);
  const status = getEagleStatus(records, ruleContext.today);
  // The screen shows the status as a callout; email and print show it as the first section.
  const statusSection = { title, rows: [{ label: status.title, detail: status.message }] };
  return (
    <Screen
      title={title}
      subtitle={getFullName(records.scout)}
      actions={
        <ReportActions
          buildReport={() => ({ ...report, sections: [statusSection, ...report.sections] })}
        />
      }
    >
      <ReportList
        report={report}
        minHeaderHeight={160}
        header={
          <>
            <TitleBanner title={report.title} subtitle={report.subtitle} />
            <Callout
              title={status.title}
              message={status.message}
              tone={status.isAtRisk ? 'warning' : 'accent'}
            />
            {records.scout.birthDate === null && (
              <Button
                label={t('planning.eagle.addBirthDate')}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </>
        }
        footer={
          <Button
            label={t('planning.eagle.navigateToScout')}
            onPress={() => navigation.navigate('ScoutDetail', { scoutId }, { pop: true })}
          />
        }
      />
      {isSheetOpen && (
        <ProfileDateSheet
          records={records}
          fieldName="birthDate"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
