import { BadgeMedallion, TONE_BY_BADGE_STATUS } from '@/components/badges/BadgeMedallion';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { ListRow } from '@/components/ui/ListRow';
import { Panel, PanelCell } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { SIZES } from '@/theme';

const BADGE_EXAMPLES = [
  { status: 'earned', badgeId: 'hiking' },
  { status: 'required', badgeId: 'camping' },
  { status: 'satisfied', badgeId: 'swimming' },
  { status: 'elective', badgeId: 'chess' },
] as const;

const TOPICS = Object.values(t('help.topics', { returnObjects: true }));

/** The topics that fill the viewport below the badge colors. */
const VISIBLE_TOPIC_COUNT = 3;

function renderTopic({ title, body }: (typeof TOPICS)[number]) {
  return (
    <Section key={title} title={title}>
      <Panel>
        <PanelCell>
          <AppText>{body}</AppText>
        </PanelCell>
      </Panel>
    </Section>
  );
}

export function HelpScreen() {
  return (
    <Screen title={t('help.title')}>
      <ScrollBody>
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
        {TOPICS.slice(0, VISIBLE_TOPIC_COUNT).map(renderTopic)}
        <Deferred placeholderHeight={SIZES.row}>
          {TOPICS.slice(VISIBLE_TOPIC_COUNT).map(renderTopic)}
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
