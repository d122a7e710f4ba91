import type { ComponentType } from 'react';
import { ActivityFormScreen } from '@/screens/activities/ActivityFormScreen';
import { AttendanceScreen } from '@/screens/activities/AttendanceScreen';
import { BadgeStartFormScreen } from '@/screens/activities/BadgeStartFormScreen';
import { AwardsScreen } from '@/screens/awards/AwardsScreen';
import { BadgeCatalogueScreen } from '@/screens/badges/BadgeCatalogueScreen';
import { BadgeClassScreen } from '@/screens/badges/BadgeClassScreen';
import { BadgeDetailScreen } from '@/screens/badges/BadgeDetailScreen';
import { BadgePickerScreen } from '@/screens/badges/BadgePickerScreen';
import { ScoutBadgeScreen } from '@/screens/badges/ScoutBadgeScreen';
import { BulkBadgeScreen } from '@/screens/bulk/BulkBadgeScreen';
import { GroupAdvancementScreen } from '@/screens/bulk/GroupAdvancementScreen';
import { HiddenCompletionsScreen } from '@/screens/bulk/HiddenCompletionsScreen';
import { RequirementChartScreen } from '@/screens/chart/RequirementChartScreen';
import { DuplicatePickerScreen } from '@/screens/duplicates/DuplicatePickerScreen';
import { DuplicatesScreen } from '@/screens/duplicates/DuplicatesScreen';
import { MergeDuplicatesScreen } from '@/screens/duplicates/MergeDuplicatesScreen';
import { FamilyEmailScreen } from '@/screens/families/FamilyEmailScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { ImportFileScreen } from '@/screens/imports/ImportFileScreen';
import { AdvancementRecordScreen } from '@/screens/papers/AdvancementRecordScreen';
import { AdvancementRecordsScreen } from '@/screens/papers/AdvancementRecordsScreen';
import { EagleWorksheetScreen } from '@/screens/papers/EagleWorksheetScreen';
import { BoardsOfReviewScreen } from '@/screens/planning/BoardsOfReviewScreen';
import { EaglePathScreen } from '@/screens/planning/EaglePathScreen';
import { MeetingPlanScreen } from '@/screens/planning/MeetingPlanScreen';
import { RecordCheckScreen } from '@/screens/planning/RecordCheckScreen';
import { TroopEaglePathScreen } from '@/screens/planning/TroopEaglePathScreen';
import { ElectionScreen } from '@/screens/positions/ElectionScreen';
import { PositionFormScreen } from '@/screens/positions/PositionFormScreen';
import { PositionsScreen } from '@/screens/positions/PositionsScreen';
import { CommitteeReportScreen } from '@/screens/reports/CommitteeReportScreen';
import { GroupEmailScreen } from '@/screens/reports/GroupEmailScreen';
import { GroupReportScreen } from '@/screens/reports/GroupReportScreen';
import { IndividualReportScreen } from '@/screens/reports/IndividualReportScreen';
import { ReportMenuScreen } from '@/screens/reports/ReportMenuScreen';
import { ReportScoutListScreen } from '@/screens/reports/ReportScoutListScreen';
import { ScoutDetailScreen } from '@/screens/scoutDetail/ScoutDetailScreen';
import { ArchivedScoutsScreen } from '@/screens/scouts/ArchivedScoutsScreen';
import { PatrolFormScreen } from '@/screens/scouts/PatrolFormScreen';
import { ScoutFormScreen } from '@/screens/scouts/ScoutFormScreen';
import { ScoutListScreen } from '@/screens/scouts/ScoutListScreen';
import { SelectScoutsScreen } from '@/screens/scouts/SelectScoutsScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { HelpScreen } from '@/screens/settings/HelpScreen';
import { NameSettingScreen } from '@/screens/settings/NameSettingScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ReceiveShareScreen } from '@/screens/sharing/ReceiveShareScreen';
import { RestoreBackupScreen } from '@/screens/sharing/RestoreBackupScreen';
import { ShareBackScreen } from '@/screens/sharing/ShareBackScreen';
import { ShareDataScreen } from '@/screens/sharing/ShareDataScreen';
import { FilteredScoutListScreen } from '@/screens/troop/FilteredScoutListScreen';
import { TroopOverviewScreen } from '@/screens/troop/TroopOverviewScreen';
import type { FlowParamList, RouteName, RouteProps, TabParamList } from './routes';

type ScreenComponents<Names extends RouteName> = {
  [Name in Names]: ComponentType<RouteProps<Name>>;
};

export const TAB_SCREENS = {
  TroopOverview: TroopOverviewScreen,
  FilteredScoutList: FilteredScoutListScreen,
  ScoutList: ScoutListScreen,
  ArchivedScouts: ArchivedScoutsScreen,
  ScoutDetail: ScoutDetailScreen,
  BadgeCatalogue: BadgeCatalogueScreen,
  BadgeDetail: BadgeDetailScreen,
  ReportMenu: ReportMenuScreen,
  ReportScoutList: ReportScoutListScreen,
  IndividualReport: IndividualReportScreen,
  GroupReport: GroupReportScreen,
  CommitteeReport: CommitteeReportScreen,
  EaglePath: EaglePathScreen,
  TroopEaglePath: TroopEaglePathScreen,
  BoardsOfReview: BoardsOfReviewScreen,
  RecordCheck: RecordCheckScreen,
  MeetingPlan: MeetingPlanScreen,
  Awards: AwardsScreen,
  EagleWorksheet: EagleWorksheetScreen,
  Attendance: AttendanceScreen,
  Positions: PositionsScreen,
  Settings: SettingsScreen,
  History: HistoryScreen,
  Help: HelpScreen,
  About: AboutScreen,
  ShareData: ShareDataScreen,
} satisfies ScreenComponents<keyof TabParamList>;

export const FLOW_SCREENS = {
  ScoutForm: ScoutFormScreen,
  BadgePicker: BadgePickerScreen,
  ScoutBadge: ScoutBadgeScreen,
  BadgeClass: BadgeClassScreen,
  RequirementChart: RequirementChartScreen,
  BulkBadge: BulkBadgeScreen,
  GroupAdvancement: GroupAdvancementScreen,
  HiddenCompletions: HiddenCompletionsScreen,
  GroupEmail: GroupEmailScreen,
  ActivityForm: ActivityFormScreen,
  FamilyEmail: FamilyEmailScreen,
  SelectScouts: SelectScoutsScreen,
  PatrolForm: PatrolFormScreen,
  Election: ElectionScreen,
  PositionForm: PositionFormScreen,
  BadgeStartForm: BadgeStartFormScreen,
  RestoreBackup: RestoreBackupScreen,
  NameSetting: NameSettingScreen,
  AdvancementRecord: AdvancementRecordScreen,
  AdvancementRecords: AdvancementRecordsScreen,
  ImportFile: ImportFileScreen,
  ReceiveShare: ReceiveShareScreen,
  ShareBack: ShareBackScreen,
  Duplicates: DuplicatesScreen,
  DuplicatePicker: DuplicatePickerScreen,
  MergeDuplicates: MergeDuplicatesScreen,
} satisfies ScreenComponents<keyof FlowParamList>;
