import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Tile } from '@/components/ui/Tile';
import type { FamilyEmailStatus, Scout } from '@/domain/records/types';
import type { Family } from '@/domain/scouts/families';
import { getFullName, getInitials } from '@/domain/scouts/names';
import { formatScoutNames } from '@/formatting/scouts';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { t } from '@/i18n';

const ICON_PROPS_BY_STATUS = {
  pending: { icon: Mail, iconTone: 'secondary' },
  opened: { icon: MailOpen, iconTone: 'success' },
  skipped: { icon: SkipForward, iconTone: 'warning' },
} as const;

interface FamilyRowProps {
  family: Family;
  status: FamilyEmailStatus | undefined;
  isNext: boolean;
  onPress: () => unknown;
}

export function FamilyRow({ family, status, isNext, onPress }: FamilyRowProps) {
  return (
    <MenuRow
      {...ICON_PROPS_BY_STATUS[status ?? 'pending']}
      title={formatScoutNames(family.scouts)}
      detail={family.emails.join('\n')}
      value={status && t(`families.statuses.${status}`)}
      trailing={null}
      isHighlighted={isNext}
      onPress={onPress}
    />
  );
}

export function MissingEmailRow({ scout }: { scout: Scout }) {
  const createLink = useCreateFlowLink();
  return (
    <ListRow
      title={getFullName(scout)}
      value={t('families.addEmail')}
      leading={<Tile text={getInitials(scout)} />}
      onPress={createLink('ScoutForm', { scoutId: scout.id })}
    />
  );
}
