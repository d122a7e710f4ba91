import { useState } from 'react';
import { getRank } from '@/catalogue';
import { Sheet } from '@/components/overlays/Sheet';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { RankBackfillSheet } from '@/components/scouts/RankBackfillSheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import {
  listCorrectionTargets,
  type CorrectionTarget,
} from '@/domain/eligibility/recordChecks/corrections';
import type { RecordIssue } from '@/domain/eligibility/recordChecks/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import { formatCorrectionTarget, formatRecordIssue } from '@/formatting/recordIssues';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { t } from '@/i18n';
import { ProfileDateSheet } from './ProfileDateSheet';

interface CorrectionSheetProps {
  records: ScoutRecords;
  issue: RecordIssue;
  onClose: () => void;
}

/** Lists the records behind `issue`, and opens the sheet or the form of the chosen one. */
export function CorrectionSheet({ records, issue, onClose }: CorrectionSheetProps) {
  const navigation = useTabNavigation();
  const [sheetTarget, setSheetTarget] = useState<CorrectionTarget>();
  const scoutId = records.scout.id;

  function openTarget(target: CorrectionTarget) {
    switch (target.type) {
      case 'badgeStart':
        navigation.navigate('BadgeStartForm', { scoutId, badgeId: target.id });
        break;
      case 'positionTerm':
        navigation.navigate('PositionForm', { scoutId, termId: target.term.id });
        break;
      case 'missingPosition':
        navigation.navigate('PositionForm', { scoutId });
        break;
      case 'missingBadge':
        navigation.navigate('BadgePicker', { scoutId });
        break;
      default:
        setSheetTarget(target);
        return;
    }
    onClose();
  }

  if (sheetTarget?.type === 'profile')
    return <ProfileDateSheet records={records} fieldName={sheetTarget.id} onClose={onClose} />;
  if (sheetTarget?.type === 'rank')
    return <RankBackfillSheet records={records} rank={getRank(sheetTarget.id)} onClose={onClose} />;
  if (sheetTarget?.type === 'requirement' || sheetTarget?.type === 'badge')
    return <CompletionSheet records={records} item={sheetTarget} onClose={onClose} />;
  return (
    <Sheet
      overline={getDisplayName(records.scout)}
      title={t('recordCheck.corrections.title')}
      onClose={onClose}
    >
      <AppText tone="secondary">{formatRecordIssue(issue)}</AppText>
      <Panel>
        {listCorrectionTargets(records, issue).map((target, index) => (
          <ListRow
            key={index}
            {...formatCorrectionTarget(target)}
            onPress={() => openTarget(target)}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
