import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Reply from 'lucide-react-native/icons/reply';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ResultActions } from '@/components/history/ResultActions';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { DuplicateScoutsRow } from '../DuplicateScoutsRow';
import { createResultRows } from './resultRows';
import type { MergeResult } from './useSnapshotMerge';

interface ResultStepProps {
  title: string;
  result: MergeResult;
  onUndone: () => void;
  onDone: () => void;
}

export function ResultStep({
  title,
  result: { plan, summary, keptCount, isBackup },
  onUndone,
  onDone,
}: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useMemo(() => createResultRows(summary), [summary]);
  const isUnchanged = rows.length === 0 && keptCount === 0;
  const scoutCount = summary.changedScouts.length + summary.removedScouts.length;
  const heading = isUnchanged ? t('sharing.result.unchangedTitle') : t('sharing.result.title');
  useAnnouncement(heading);

  const header = (
    <>
      <Panel>
        <MenuRow
          icon={Check}
          iconTone="accent"
          titleTone="accent"
          title={heading}
          detail={
            isUnchanged
              ? t('sharing.result.unchangedMessage')
              : t('sharing.result.message', { count: scoutCount })
          }
        />
        <DuplicateScoutsRow />
        {!isBackup && (
          <MenuRow
            icon={Reply}
            title={t('sharing.result.shareBack')}
            detail={t('sharing.result.shareBackDetail')}
            onPress={() => navigation.navigate('ShareBack', { scoutIds: summary.receivedScoutIds })}
          />
        )}
      </Panel>
      {keptCount > 0 && (
        <Callout
          title={t('sharing.result.keptTitle', { count: keptCount })}
          message={t('sharing.result.keptMessage')}
        />
      )}
    </>
  );
  return (
    <Screen
      title={title}
      footer={<ResultActions plan={plan} onUndone={onUndone} onDone={onDone} />}
    >
      <PanelList
        header={header}
        sections={[{ key: 'changes', title: t('sharing.result.changedSection'), data: rows }]}
        getRowKey={({ key }) => key}
        renderRow={(row) => <ListRow title={row.title} detail={row.formatDetail()} />}
      />
    </Screen>
  );
}
