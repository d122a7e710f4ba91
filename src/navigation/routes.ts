import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { StepName } from '@/domain/awards/awardSteps';
import type { CalendarDate } from '@/domain/dates';
import type { IdPair } from '@/domain/reconciliation/duplicateSources';
import type { RootCollectionName } from '@/domain/records/collections';
import type { ScoutFilter } from '@/domain/scouts/scoutGroups';
import type { SnapshotCounts } from '@/domain/sharing/snapshot';

/** The parameters of the screens shown above the tab bar. */
export type TabParamList = {
  TroopOverview: undefined;
  FilteredScoutList: { filter: ScoutFilter };
  ScoutList: undefined;
  ArchivedScouts: undefined;
  ScoutDetail: { scoutId: string };
  BadgeCatalogue: undefined;
  BadgeDetail: { badgeId: string };
  ReportMenu: undefined;
  ReportScoutList: undefined;
  IndividualReport: { scoutId: string };
  GroupReport: undefined;
  CommitteeReport: undefined;
  EaglePath: { scoutId: string };
  TroopEaglePath: undefined;
  BoardsOfReview: undefined;
  RecordCheck: undefined;
  MeetingPlan: undefined;
  Awards: { step?: StepName } | undefined;
  EagleWorksheet: { scoutId: string };
  Attendance: undefined;
  Positions: undefined;
  Settings: undefined;
  History: { scoutId: string } | undefined;
  Help: undefined;
  About: undefined;
  ShareData: { initialTab: 'send' | 'receive' };
};

/** The parameters of forms and multi-step flows, which cover the tab bar. */
export type FlowParamList = {
  ScoutForm: { scoutId: string } | undefined;
  BadgePicker: { scoutId: string };
  ScoutBadge: { scoutId: string; badgeId: string; initialFilter?: 'unmet' | 'all' };
  BadgeClass: { badgeId: string };
  /** Without `badgeId` it opens on a rank. `scoutIds` limits the badge's chart to one class. */
  RequirementChart: { badgeId?: string; scoutIds?: string[]; date?: CalendarDate } | undefined;
  BulkBadge: { badgeId: string };
  GroupAdvancement:
    { requirementId?: string; scoutIds?: readonly string[]; date?: CalendarDate } | undefined;
  HiddenCompletions: { items: readonly AdvancementItem[] };
  GroupEmail: undefined;
  ActivityForm: { activityId?: string; attendeeIds?: string[]; isMeeting?: boolean } | undefined;
  FamilyEmail: undefined;
  SelectScouts: undefined;
  PatrolForm: { patrol: string };
  Election: undefined;
  PositionForm: { scoutId: string; termId?: string };
  BadgeStartForm: { scoutId: string; badgeId: string };
  NameSetting: { settingName: 'troopName' | 'userName' };
  RestoreBackup: undefined;
  AdvancementRecord: { scoutId: string };
  AdvancementRecords: { scoutIds: readonly string[] } | undefined;
  ImportFile: { openedFileUri: string } | undefined;
  ReceiveShare: {
    code: string;
    counts: SnapshotCounts;
    /** The tab's stack, which Done pops to its first screen. Null while it shows an open code. */
    tabStackKey: string | null;
  };
  ShareBack: { scoutIds: readonly string[] };
  Duplicates: undefined;
  DuplicatePicker: undefined;
  MergeDuplicates: { collectionName: RootCollectionName; ids: IdPair };
};

type TabName = 'TroopTab' | 'ScoutsTab' | 'BadgesTab' | 'ReportsTab' | 'SettingsTab';

type RootStackParamList = FlowParamList & {
  Tabs:
    | NavigatorScreenParams<Record<TabName, NavigatorScreenParams<TabParamList> | undefined>>
    | undefined;
};

export type ScreenParamList = TabParamList & FlowParamList;

export type RouteName = keyof ScreenParamList;

/** The props of the screen registered as `Name`. */
export interface RouteProps<Name extends RouteName> {
  route: { params: ScreenParamList[Name] };
}

/** The tab bar emits `tabPressIn` to a tab when a touch on its button starts. */
export type TabBarEventMap = { tabPressIn: { data: undefined } };

export type TabNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<TabParamList>,
  NativeStackNavigationProp<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
