import Calendar from 'lucide-react-native/icons/calendar';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';

const SECONDARY_ACTIONS = [
  {
    routeName: 'Attendance',
    icon: UserCheck,
    labelKey: 'activities.title',
    titleKey: 'activities.title',
  },
  {
    routeName: 'MeetingPlan',
    icon: Calendar,
    labelKey: 'troop.actions.plan',
    titleKey: 'planning.meeting.title',
  },
  {
    routeName: 'RequirementChart',
    icon: Grid3x3,
    labelKey: 'badges.chart.title',
    titleKey: 'badges.chart.title',
  },
] as const;

export const TroopActions = memo(function TroopActions() {
  const createLink = useCreateLink();
  return (
    <Stack gap="small">
      <Button
        variant="primary"
        icon={ListChecks}
        label={t('bulk.groupTitle')}
        onPress={createLink('GroupAdvancement')}
      />
      <Stack direction="row" gap="small" style={styles.actions}>
        {SECONDARY_ACTIONS.map(({ routeName, icon, labelKey, titleKey }) => (
          <Button
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            accessibilityLabel={t(titleKey)}
            onPress={createLink(routeName)}
            style={styles.action}
          />
        ))}
      </Stack>
    </Stack>
  );
});

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, gap: 5, paddingHorizontal: 5 },
});
