import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';
import { AdvancementRecordLink, EagleWorksheetLink } from '@/components/reports/PaperLinks';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

export function ScoutReportLinks({
  scoutId,
  hasLifeRank,
}: {
  scoutId: string;
  hasLifeRank: boolean;
}) {
  const createLink = useCreateLink();
  return (
    <Panel style={styles.panel}>
      <MenuRow
        icon={Route}
        iconTone="accent"
        title={t('planning.eagle.title')}
        detail={t('planning.eagle.scoutDescription')}
        onPress={createLink('EaglePath', { scoutId })}
      />
      <AdvancementRecordLink scoutId={scoutId} />
      {hasLifeRank && <EagleWorksheetLink scoutId={scoutId} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: SPACING.row } });
