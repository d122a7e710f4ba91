import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import UserStar from 'lucide-react-native/icons/user-star';
import { memo, useState } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { filterByPatrol, listPatrols } from '@/domain/scouts/roster';
import { prependAction, useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';

/** The header buttons of the Scouts list that act on several scouts. */
export const RosterActions = memo(function RosterActions() {
  const createLink = useCreateLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton
        isInHeader
        label={t('scouts.selection.action')}
        accessibilityLabel={t('scouts.selection.title')}
        onPress={createLink('SelectScouts')}
      />
      <IconButton
        label={t('scouts.patrols.menuTitle')}
        icon={Ellipsis}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RosterMenuSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});

function RosterMenuSheet({ onClose }: { onClose: () => void }) {
  const createLink = useCreateLink();
  const roster = useActiveRoster();
  const patrols = listPatrols(roster);
  return (
    <Sheet title={t('scouts.patrols.menuTitle')} onClose={onClose}>
      <Panel>
        <MenuRow
          icon={UserStar}
          iconTone="accent"
          title={t('positions.title')}
          detail={t('positions.description')}
          onPress={prependAction(onClose, createLink('Positions'))}
        />
      </Panel>
      {patrols.length > 0 && (
        <Section title={t('scouts.patrols.rename')}>
          <Panel>
            {patrols.map((patrol) => (
              <MenuRow
                key={patrol}
                icon={Pencil}
                title={patrol}
                detail={t('common.scoutCount', { count: filterByPatrol(roster, patrol).length })}
                onPress={prependAction(onClose, createLink('PatrolForm', { patrol }))}
              />
            ))}
          </Panel>
        </Section>
      )}
    </Sheet>
  );
}
