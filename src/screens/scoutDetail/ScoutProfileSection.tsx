import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Panel, PanelCell } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import type { Scout } from '@/domain/records/types';
import { formatDate, joinDetails } from '@/i18n/formatters';
import { SPACING } from '@/theme';

export function ScoutProfileSection({ scout: { joinDate, memberId, notes } }: { scout: Scout }) {
  const { t } = useTranslation();
  const membership = joinDetails(
    joinDate && t('scoutDetail.joined', { date: formatDate(joinDate) }),
    memberId && t('scoutDetail.memberId', { memberId }),
  );
  return (
    <Stack gap="section" style={styles.section}>
      <AppText variant="caption" tone="secondary">
        {t('scoutDetail.handbookNotice')}
      </AppText>
      {membership || notes ? (
        <Section title={t('scoutDetail.about')}>
          <Panel>
            <PanelCell>
              {membership ? <AppText tone="secondary">{membership}</AppText> : null}
              {notes ? <AppText selectable>{notes}</AppText> : null}
            </PanelCell>
          </Panel>
        </Section>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.row } });
