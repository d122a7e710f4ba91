import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import Tent from 'lucide-react-native/icons/tent';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';

const FILE_SOURCES = [
  { key: 'advancement', icon: Award },
  { key: 'rosterReport', icon: Users },
  { key: 'summerCamp', icon: Tent },
  { key: 'typedRoster', icon: Table },
  { key: 'trailmark', icon: Archive },
] as const;

export function StartStep({ onChooseFile }: { onChooseFile: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <Button
          variant="primary"
          icon={FolderOpen}
          label={t('imports.chooseFile')}
          onPress={onChooseFile}
        />
      }
    >
      <ScrollBody>
        <Callout title={t('imports.start.title')} message={t('imports.start.message')} />
        <Section title={t('imports.start.sourcesTitle')}>
          <Panel>
            {FILE_SOURCES.map(({ key, icon }) => (
              <MenuRow
                key={key}
                icon={icon}
                title={t(`imports.sources.${key}.title`)}
                detail={t(`imports.sources.${key}.detail`)}
              />
            ))}
          </Panel>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
