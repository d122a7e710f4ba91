import BookOpen from 'lucide-react-native/icons/book-open';
import FileDown from 'lucide-react-native/icons/file-down';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { RadioChips } from '@/components/forms/RadioChips';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { DuplicatesRow } from '@/components/review/DuplicatesRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { HISTORY_DAY_COUNT } from '@/domain/history/types';
import { THEME_PREFERENCES } from '@/domain/records/types';
import { useCommit } from '@/hooks/useCommit';
import { useCreateLink } from '@/hooks/useLinks';
import { useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SharingSettingsRows } from '../sharing/SharingSettingsRows';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { ExportCsvRow } from './ExportCsvRow';

const NAME_SETTINGS = [
  { settingName: 'troopName', icon: Flag },
  { settingName: 'userName', icon: UserRound },
] as const;

export function SettingsScreen() {
  const createLink = useCreateLink();
  const settings = useSettings();
  const { commitPlan } = useCommit();
  return (
    <Screen title={t('settings.title')} isTabRoot>
      <ScrollBody>
        <Panel>
          {NAME_SETTINGS.map(({ settingName, icon }) => (
            <MenuRow
              key={settingName}
              icon={icon}
              iconTone="accent"
              title={t(`settings.${settingName}.label`)}
              detail={settings[settingName] || t('settings.notSet')}
              onPress={createLink('NameSetting', { settingName })}
            />
          ))}
        </Panel>
        <Section title={t('settings.dataSection')}>
          <Panel>
            <SharingSettingsRows />
            <MenuRow
              icon={FileDown}
              title={t('imports.title')}
              detail={t('imports.description')}
              onPress={createLink('ImportFile')}
            />
            <ExportCsvRow />
          </Panel>
        </Section>
        <Section title={t('settings.correctionSection')}>
          <Panel>
            <MenuRow
              icon={HistoryIcon}
              title={t('history.title')}
              detail={t('history.description', { dayCount: HISTORY_DAY_COUNT })}
              onPress={createLink('History')}
            />
            <DuplicatesRow />
          </Panel>
        </Section>
        <Section title={t('settings.theme.title')}>
          <RadioChips
            label={t('settings.theme.title')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={settings.themePreference}
            onChange={(themePreference) =>
              commitPlan(() => ({ changes: {}, settings: { themePreference } }))
            }
          />
        </Section>
        <Panel>
          <MenuRow
            icon={BookOpen}
            title={t('help.title')}
            detail={t('help.description')}
            onPress={createLink('Help')}
          />
          <MenuRow icon={Info} title={t('help.about.title')} onPress={createLink('About')} />
        </Panel>
        <Panel>
          <DeleteAllDataRow />
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
