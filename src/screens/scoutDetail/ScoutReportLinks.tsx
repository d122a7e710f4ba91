import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdvancementRecordLink, EagleWorksheetLink } from '@/components/reports/PaperLinks';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { SPACING } from '@/theme';

export function ScoutReportLinks({ scoutId }: { scoutId: string }) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  return (
    <Panel style={styles.panel}>
      <MenuRow
        icon={Route}
        iconTone="accent"
        title={t('planning.eagle.title')}
        detail={t('planning.eagle.scoutDescription')}
        onPress={() => navigation.navigate('EaglePath', { scoutId })}
      />
      <AdvancementRecordLink scoutId={scoutId} />
      <EagleWorksheetLink scoutId={scoutId} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { marginTop: SPACING.row } });
