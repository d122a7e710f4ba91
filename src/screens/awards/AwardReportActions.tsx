import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import type { Award } from '@/domain/awards/awards';
import type { StepName } from '@/domain/awards/awardSteps';
import { useReportActions } from '@/hooks/useReportActions';
import { t } from '@/i18n';
import { AWARD_REPORT_BUILDERS, type AwardReportName } from '@/reports/builders/awardReports';
import type { AwardTabProps } from './AwardList';
import { useSelectedAwards } from './useAwardSelection';

/** Email sends the first report of a step. */
const REPORT_NAMES_BY_STEP = {
  report: ['advancementReport'],
  purchase: ['shoppingList', 'advancementReport'],
  presentation: ['ceremonyScript', 'bagSlips'],
} as const satisfies Record<StepName, AwardReportName[]>;

const ICON_BY_REPORT_NAME = {
  advancementReport: FilePenLine,
  shoppingList: ShoppingBag,
  ceremonyScript: ScrollText,
  bagSlips: Scissors,
};

/** Prints or emails the selected awards, or all listed awards when none is selected. */
export function AwardReportActions({
  stepName,
  ...tabProps
}: AwardTabProps & { stepName: StepName }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedAwards = useSelectedAwards(tabProps);
  const scope = selectedAwards.length > 0 ? 'selected' : 'all';
  const awards = scope === 'selected' ? selectedAwards : tabProps.awards;
  const reportNames = REPORT_NAMES_BY_STEP[stepName];
  const { emailReport } = useReportActions(() => AWARD_REPORT_BUILDERS[reportNames[0]](awards));
  return (
    <>
      <IconButton label={t('reports.print')} icon={Printer} onPress={() => setIsSheetOpen(true)} />
      <IconButton label={t('reports.email')} icon={Mail} onPress={emailReport} />
      {isSheetOpen && (
        <Sheet
          title={t('reports.print')}
          overline={t(`awards.printing.${scope}`, { count: awards.length })}
          onClose={() => setIsSheetOpen(false)}
        >
          <Panel>
            {reportNames.map((reportName) => (
              <PrintRow key={reportName} reportName={reportName} awards={awards} />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
}

function PrintRow({
  reportName,
  awards,
}: {
  reportName: AwardReportName;
  awards: readonly Award[];
}) {
  const { printReport } = useReportActions(() => AWARD_REPORT_BUILDERS[reportName](awards));
  return (
    <MenuRow
      icon={ICON_BY_REPORT_NAME[reportName]}
      iconTone="accent"
      title={t(`awards.${reportName}.title`)}
      detail={t(`awards.${reportName}.description`)}
      onPress={printReport}
    />
  );
}
