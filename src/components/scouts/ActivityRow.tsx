import Building from 'lucide-react-native/icons/building';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Tent from 'lucide-react-native/icons/tent';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import type { Activity } from '@/domain/records/types';
import { formatActivityDetail } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { SIZES } from '@/theme';
import { MenuRow } from '../ui/MenuRow';

function getActivityIcon({ isMeeting, isOutdoor, nightCount, serviceHours }: Activity) {
  if (isMeeting) return Users;
  if (isOutdoor && nightCount > 0) return Tent;
  if (serviceHours > 0) return HandHeart;
  return isOutdoor ? Trees : Building;
}

/** An outing has a second line of detail. */
export function getMinActivityRowHeight({ isMeeting }: Activity): number {
  return isMeeting ? SIZES.row : SIZES.threeLineRow;
}

interface ActivityRowProps {
  activity: Activity;
  attendeeCount?: number;
  value?: string;
  onPress?: () => void;
}

export function ActivityRow({ activity, attendeeCount, ...rowProps }: ActivityRowProps) {
  const summary = joinDetails(
    formatDate(activity.occurredOn),
    activity.patrol,
    attendeeCount !== undefined && t('common.scoutCount', { count: attendeeCount }),
  );
  return (
    <MenuRow
      icon={getActivityIcon(activity)}
      iconTone="accent"
      title={activity.name}
      detail={activity.isMeeting ? summary : `${summary}\n${formatActivityDetail(activity)}`}
      {...rowProps}
    />
  );
}
