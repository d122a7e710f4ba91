import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileBadge from 'lucide-react-native/icons/file-badge';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mails from 'lucide-react-native/icons/mails';
import Medal from 'lucide-react-native/icons/medal';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserStar from 'lucide-react-native/icons/user-star';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { NoScouts } from '@/components/scouts/NoScouts';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { getFullRoster } from '@/domain/scouts/roster';
import { useCreateLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';

/** Each `textKey` names a string group that has a `title` and a `description`. */
const MENU_SECTIONS = [
  {
    titleKey: 'reports.progressSection',
    entries: [
      { routeName: 'ReportScoutList', icon: UserRound, textKey: 'reports.individual' },
      { routeName: 'GroupReport', icon: UsersRound, textKey: 'reports.group' },
      { routeName: 'CommitteeReport', icon: CalendarRange, textKey: 'reports.committee' },
      { routeName: 'GroupEmail', icon: Mails, textKey: 'reports.groupEmail' },
      { routeName: 'FamilyEmail', icon: House, textKey: 'families' },
    ],
  },
  {
    titleKey: 'planning.sectionTitle',
    entries: [
      { routeName: 'TroopEaglePath', icon: Route, textKey: 'planning.eagle' },
      { routeName: 'MeetingPlan', icon: ListChecks, textKey: 'planning.meeting' },
      { routeName: 'Positions', icon: UserStar, textKey: 'positions' },
      { routeName: 'BoardsOfReview', icon: ClipboardCheck, textKey: 'planning.boards' },
      { routeName: 'RecordCheck', icon: ShieldCheck, textKey: 'recordCheck' },
      { routeName: 'Awards', icon: Medal, textKey: 'awards' },
      { routeName: 'AdvancementRecords', icon: FileBadge, textKey: 'papers.records' },
    ],
  },
] as const;

export function ReportMenuScreen() {
  const createLink = useCreateLink();
  const hasScouts = getFullRoster(useTroop()).length > 0;
  return (
    <Screen title={t('reports.title')} isTabRoot>
      <ScrollBody>
        {!hasScouts && <NoScouts />}
        {hasScouts &&
          MENU_SECTIONS.map(({ titleKey, entries }) => (
            <Section key={titleKey} title={t(titleKey)}>
              <Panel>
                {entries.map(({ routeName, icon, textKey }) => (
                  <MenuRow
                    key={routeName}
                    icon={icon}
                    iconTone="accent"
                    title={t(`${textKey}.title`)}
                    detail={t(`${textKey}.description`)}
                    onPress={createLink(routeName)}
                  />
                ))}
              </Panel>
            </Section>
          ))}
      </ScrollBody>
    </Screen>
  );
}
