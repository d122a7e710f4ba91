import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { MissingScoutScreen } from '@/components/MissingScoutScreen';
import { ReportActions } from '@/components/ReportActions';
import { ReportList } from '@/components/ReportList';
import { Screen } from '@/components/Screen';
import { TitleBanner } from '@/components/TitleBanner';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useScoutRecords } from '@/hooks/useTroop';
import { buildEaglePathReport } from '@/reports/eaglePathReport';
import { getEagleStatus } from '@/reports/eagleStatus';

export function EaglePathScreen({ route }: StaticScreenProps<{ scoutId: string }>) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const ruleContext = useRuleContext();
  const { scoutId } = route.params;
  const records = useScoutRecords(scoutId);
  const title = t('planning.eagle.title');
  if (!records) return <MissingScoutScreen title={title} />;

  const report = buildEaglePathReport(records, ruleContext);
  const status = getEagleStatus(records, ruleContext.today);
  // The screen shows the status as a callout; email and print show it as the first section.
  const statusSection = { title, rows: [{ label: status.title, detail: status.message }] };
  return (
    <Screen
      title={title}
      actions={
        <ReportActions
          buildReport={() => ({ ...report, sections: [statusSection, ...report.sections] })}
        />
      }
    >
      <ReportList
        report={report}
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
                onPress={() => navigation.navigate('ScoutForm', { scoutId })}
              />
            )}
          </>
        }
        footer={
          <Button
            label={t('planning.eagle.openScout')}
            onPress={() => navigation.navigate('ScoutDetail', { scoutId }, { pop: true })}
          />
        }
      />
    </Screen>
  );
}
