import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelList } from '@/components/layout/PanelList';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { MergeStepScreen, type ChoiceStepProps } from './MergeStepScreen';
import { createRemovalSections, describeRemoval } from './removalRows';

export function RemovalStep({
  status,
  comparison: { removals, troop },
  onSubmit,
}: ChoiceStepProps) {
  const { t } = useTranslation();
  const sections = useMemo(() => createRemovalSections(removals), [removals]);
  const question = t('sharing.removals.title', { count: removals.length });
  useAnnouncement(question);
  return (
    <MergeStepScreen
      status={status}
      secondaryButton={
        <Button
          variant="danger"
          label={t('sharing.removals.remove')}
          onPress={() =>
            onSubmit({ removedIds: new Set(removals.map(({ tombstone }) => tombstone.id)) })
          }
        />
      }
      primaryButton={
        <Button
          variant="primary"
          label={t('sharing.removals.keep')}
          onPress={() => onSubmit({ removedIds: new Set() })}
        />
      }
    >
      <PanelList
        header={<Callout tone="warning" title={question} message={t('sharing.removals.message')} />}
        sections={sections}
        getRowKey={({ tombstone }) => tombstone.id}
        renderRow={(removal) => <ListRow {...describeRemoval(removal, troop)} />}
      />
    </MergeStepScreen>
  );
}
