import { DuplicateScoutsScreen } from './DuplicateScoutsScreen';
import { ReceiveShareScreen } from './ReceiveShareScreen';
import { ShareBackScreen } from './ShareBackScreen';
import { ShareDataScreen } from './ShareDataScreen';

export const SHARING_TAB_SCREENS = { ShareData: ShareDataScreen, ReceiveShare: ReceiveShareScreen };

/** These follow a merge, which also runs inside the import flow, where no tab screen is reachable. */
export const SHARING_FLOW_SCREENS = {
  ShareBack: ShareBackScreen,
  DuplicateScouts: DuplicateScoutsScreen,
};
