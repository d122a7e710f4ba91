import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/context/contexts';
import { useCreateLink } from '@/hooks/useLinks';
import { useSettings, useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { BackupRow } from '../sharing/BackupRow';
import { listNotices, type Notice } from './notices';

const COLLAPSED_NOTICE_COUNT = 3;

export function TroopNotices() {
  const notices = listNotices({ troop: useTroop(), settings: useSettings(), today: useToday() });
  return notices.length > 0 && <MemoizedNoticeSection notices={notices} />;
}

function NoticeSection({ notices }: { notices: readonly Notice[] }) {
  const createLink = useCreateLink();
  const [isExpanded, setIsExpanded] = useState(false);
  const overflowCount = notices.length - COLLAPSED_NOTICE_COUNT;
  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {t('troop.notices.title')}
        </AppText>
        {overflowCount > 0 && (
          <TextButton
            label={
              isExpanded
                ? t('troop.notices.collapse')
                : t('troop.notices.expand', { count: overflowCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <Panel>
        {visibleNotices.map(({ type, destination, ...rowProps }) =>
          destination ? (
            <MenuRow key={type} {...rowProps} onPress={createLink(...destination)} />
          ) : (
            <BackupRow key={type} title={rowProps.title} iconTone={rowProps.iconTone} />
          ),
        )}
      </Panel>
    </View>
  );
}

/** The text of a notice determines the rest of it. */
const listTexts = (notices: readonly Notice[]) =>
  notices.flatMap(({ title, detail }) => [title, detail]);

/** Most writes change no notice. */
const MemoizedNoticeSection = memo(NoticeSection, (previous, next) =>
  shallow(listTexts(previous.notices), listTexts(next.notices)),
);

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.row,
  },
});
