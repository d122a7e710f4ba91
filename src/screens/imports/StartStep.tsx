import Archive from 'lucide-react-native/icons/archive';
import Award from 'lucide-react-native/icons/award';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Tent from 'lucide-react-native/icons/tent';
import Users from 'lucide-react-native/icons/users';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { MAX_WORKBOOK_MEGABYTES } from '@/domain/imports/fileChecks';
import { t } from '@/i18n';

const SOURCE_GROUPS = [
  {
    name: 'scoutbook',
    sources: [
      { key: 'advancement', icon: Award },
      { key: 'scouts', icon: Users },
      { key: 'logs', icon: Tent },
      { key: 'leadership', icon: Flag },
      { key: 'rosterReport', icon: ClipboardList },
      { key: 'partials', icon: CircleDashed },
    ],
  },
  {
    name: 'other',
    sources: [
      { key: 'summerCamp', icon: Sun },
      { key: 'spreadsheet', icon: Table },
      { key: 'trailmark', icon: Archive },
    ],
  },
] as const;

export function StartStep({ onChooseFile }: { onChooseFile: () => void }) {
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
        {SOURCE_GROUPS.map(({ name, sources }) => (
          <Section key={name} title={t(`imports.start.groups.${name}`)}>
            <Panel>
              {sources.map(({ key, icon }) => (
                <MenuRow
                  key={key}
                  icon={icon}
                  title={t(`imports.sources.${key}.title`)}
                  detail={t(`imports.sources.${key}.detail`, {
                    maxMegabytes: MAX_WORKBOOK_MEGABYTES,
                  })}
                />
              ))}
            </Panel>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
