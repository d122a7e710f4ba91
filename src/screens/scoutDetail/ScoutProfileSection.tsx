import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel, PanelCell } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import type { Scout } from '@/domain/records/types';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

export function ScoutProfileSection({
  scout: { joinDate, memberId, familyEmails, notes },
}: {
  scout: Scout;
}) {
  const membership = joinDetails(
    joinDate && t('scoutDetail.joined', { date: formatDate(joinDate) }),
    memberId && t('common.memberId', { memberId }),
  );
  return (
    <Stack gap="section" style={styles.section}>
      <AppText variant="caption" tone="secondary">
        {t('scoutDetail.handbookNotice')}
      </AppText>
      {membership || familyEmails || notes ? (
        <Section title={t('scoutDetail.about')}>
          <Panel>
            <PanelCell>
              {membership ? <AppText tone="secondary">{membership}</AppText> : null}
              {familyEmails ? (
                <AppText selectable tone="secondary">
                  {familyEmails}
                </AppText>
              ) : null}
              {notes ? <AppText selectable>{notes}</AppText> : null}
            </PanelCell>
          </Panel>
        </Section>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.row } });
