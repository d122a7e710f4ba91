import { BadgeMedallion, TONE_BY_BADGE_STATUS } from '@/components/badges/BadgeMedallion';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel, PanelCell } from '@/components/ui/Panel';
import { getMinListRowHeight } from '@/components/ui/rowHeight';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { SIZES } from '@/theme';

const BADGE_EXAMPLES = [
  { status: 'earned', badgeId: 'hiking' },
  { status: 'required', badgeId: 'camping' },
  { status: 'satisfied', badgeId: 'swimming' },
  { status: 'elective', badgeId: 'chess' },
] as const;

const TOPIC_SECTIONS = Object.values(t('help.topics', { returnObjects: true })).map(
  ({ title, body }) => ({ key: title, title, data: [body] }),
);

const renderTopic = (body: string) => (
  <PanelCell>
    <AppText>{body}</AppText>
  </PanelCell>
);

export function HelpScreen() {
  return (
    <Screen title={t('help.title')}>
      <PanelList
        sections={TOPIC_SECTIONS}
        getRowKey={() => 'body'}
        renderRow={renderTopic}
        minRowHeight={getMinListRowHeight}
        minHeaderHeight={BADGE_EXAMPLES.length * SIZES.row}
        header={
          <Section title={t('help.badgeColors.title')}>
            <Panel>
              {BADGE_EXAMPLES.map(({ status, badgeId }) => (
                <ListRow
                  key={status}
                  title={t(`help.badgeColors.${status}.title`)}
                  detail={t(`help.badgeColors.${status}.body`)}
                  leading={<BadgeMedallion badgeId={badgeId} tone={TONE_BY_BADGE_STATUS[status]} />}
                />
              ))}
            </Panel>
          </Section>
        }
      />
    </Screen>
  );
}
