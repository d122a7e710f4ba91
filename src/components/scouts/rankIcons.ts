import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import type { RankCode } from '@/catalogue';

export const ICON_BY_RANK_CODE: Record<RankCode, LucideIcon> = {
  scout: Sprout,
  tenderfoot: Footprints,
  second_class: Compass,
  first_class: Mountain,
  star: Star,
  life: Heart,
  eagle: Bird,
};
