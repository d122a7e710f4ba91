import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { ListRow } from '@/components/ui/ListRow';
import { PanelRow } from '@/components/ui/Panel';
import { Chevron } from '@/components/ui/RowMarks';
import { t } from '@/i18n';
import { SPACING, usePalette } from '@/theme';
import type { BackfillDescriptor, RankHeaderDescriptor, RequirementDescriptor } from './rankRows';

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
          detail={row.hiddenCount ? t('common.hiddenCount', { count: row.hiddenCount }) : undefined}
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
    <RequirementCheckboxRow
      requirement={row.requirement}
      isChecked={row.dateText !== undefined}
      detail={row.hintText}
      detailTone={row.isHintMet ? 'accent' : 'secondary'}
      value={row.dateText}
      onPress={onPress}
    />
  );
}

export function BackfillRow({ row, onPress }: RowProps<BackfillDescriptor>) {
  return (
    <PanelRow>
      <ListRow
        title={t(`scoutDetail.ranks.${row.action}`, { rank: row.rank.title })}
        titleTone="accent"
        onPress={onPress}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({ followingSection: { marginTop: SPACING.row } });
