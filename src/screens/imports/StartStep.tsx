import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import Tent from 'lucide-react-native/icons/tent';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { MenuRow } from '@/components/MenuRow';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';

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
