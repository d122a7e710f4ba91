import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { ListRow } from '@/components/ui/ListRow';
import { PanelRow } from '@/components/ui/Panel';
import { Chevron } from '@/components/ui/RowMarks';
import { formatDate } from '@/formatting/dates';
import { SPACING, usePalette } from '@/theme';
import type { RankHeaderDescriptor, RequirementDescriptor } from './rankRows';

interface RowProps<Descriptor> {
  row: Descriptor;
  onPress: () => void;
}

export function RankHeaderRow({ row, onPress }: RowProps<RankHeaderDescriptor>) {
  const palette = usePalette();
  const isExpanded = row.state === 'expanded';
  const contentProps = { title: row.rank.title, value: row.statusText };
  return (
    <PanelRow isFirst style={!row.isFirst && styles.followingSection}>
      {row.state === 'locked' ? (
        <ListRow
          {...contentProps}
          accessible
          titleTone="secondary"
          trailing={<Lock size={16} color={palette.secondaryText} />}
        />
      ) : (
        <ListRow
          {...contentProps}
          aria-expanded={isExpanded}
          trailing={<Chevron direction={isExpanded ? 'up' : 'down'} />}
          onPress={onPress}
        />
      )}
    </PanelRow>
  );
}

export function RequirementRow({ row, onPress }: RowProps<RequirementDescriptor>) {
  return (
    <PanelRow>
      <RequirementCheckboxRow
        requirement={row.requirement}
        isChecked={row.completedOn !== undefined}
        detail={row.hintText}
        detailTone={row.isHintMet ? 'accent' : 'secondary'}
        value={row.completedOn && formatDate(row.completedOn)}
        onPress={onPress}
      />
    </PanelRow>
  );
}

export function BackfillRow({ row, onPress }: RowProps<{ isEarned: boolean }>) {
  const { t } = useTranslation();
  return (
    <PanelRow>
      <ListRow
        title={t(`scoutDetail.ranks.${row.isEarned ? 'changeBackfillDate' : 'backfill'}`)}
        titleTone="accent"
        onPress={onPress}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({ followingSection: { marginTop: SPACING.row } });
