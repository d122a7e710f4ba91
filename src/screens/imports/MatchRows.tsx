import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { CheckboxRow } from '@/components/forms/Checkbox';
import { ChoiceCards } from '@/components/forms/ChoiceCards';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/context/contexts';
import { NEW_SCOUT, type ScoutMatch } from '@/domain/imports/matching/matchScouts';
import { findOmission } from '@/domain/reconciliation/planReconciliation';
import { getDisplayName } from '@/domain/scouts/names';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { createStyleHook, layoutStyles, SPACING } from '@/theme';
import {
  formatCandidateDetail,
  formatEntryCounts,
  formatEntryNames,
  formatMatchBasis,
  formatProfileDetail,
} from './matchFormatters';
import { NameSplitChoice } from './NameSplitChoice';
import type { TableImportState } from './useTableImport';

interface MatchRowProps {
  match: ScoutMatch;
  state: TableImportState;
  onEdit: () => void;
}

export function MatchQuestionRow({ match, state, onEdit }: MatchRowProps) {
  const styles = useStyles();
  const today = useToday();
  const { imported, target, isIncluded } = match;
  const name = getDisplayName(imported.profile);
  const targetScout = target === NEW_SCOUT ? null : target;
  const scouts = [...new Set(match.candidates.concat(targetScout ?? []))];
  return (
    <>
      <ChoiceCards
        title={name}
        message={joinDetails(
          !isIncluded && t('imports.scouts.omitted'),
          formatProfileDetail(imported.profile),
          imported.profile.memberId &&
            t('common.memberId', { memberId: imported.profile.memberId }),
          formatEntryNames(imported),
          match.basis === 'storedAnswer' && t('imports.scouts.answeredBefore'),
        )}
        options={[
          ...scouts.map((scout) => ({
            value: scout.id,
            overline: formatCandidateDetail(scout, today),
            title: getDisplayName(scout),
            detail: scout.memberId ? t('common.memberId', { memberId: scout.memberId }) : undefined,
          })),
          {
            value: NEW_SCOUT,
            overline: t('imports.scouts.someoneElse'),
            title: t('review.newScout'),
          },
        ]}
        value={isIncluded && target ? (targetScout?.id ?? NEW_SCOUT) : null}
        onChange={(targetId) => state.decideScout(imported, { targetId, isIncluded: true })}
      />
      <NameSplitChoice match={match} onDecide={state.decideScout} />
      <View style={styles.otherChoices}>
        <TextButton
          label={t('imports.scouts.otherChoices')}
          accessibilityLabel={t('imports.scouts.edit', { name })}
          onPress={onEdit}
        />
      </View>
    </>
  );
}

export function MatchRow({
  match,
  state: { preview, review, decideScout },
  onEdit,
}: MatchRowProps) {
  const styles = useStyles();
  const { imported } = match;
  const name = getDisplayName(imported.profile);
  const scoutId = preview.scoutIdByRowNumber.get(imported.rowNumber) ?? null;
  // The review also decides whether a scout comes in: a deleted scout stays out by default.
  const omission = findOmission(scoutId, review.comparison, review.choices);
  const isChecked = match.isIncluded && !omission;

  function toggleScout() {
    if (!omission) {
      decideScout(imported, { isIncluded: !match.isIncluded });
      return;
    }
    review.setChoice(
      review.comparison.listedDifferences.filter(({ pair }) => pair.scoutId === scoutId),
      null,
    );
    review.setChoice([omission], 'incoming');
  }

  return (
    <>
      <View style={styles.row}>
        <View style={layoutStyles.fill}>
          <CheckboxRow
            title={name}
            detail={joinDetails(formatMatchBasis(match, isChecked), formatEntryCounts(imported))}
            isChecked={isChecked}
            isHighlighted={false}
            onPress={toggleScout}
          />
        </View>
        <IconButton
          label={t('imports.scouts.edit', { name })}
          icon={ChevronRight}
          tone="secondary"
          onPress={onEdit}
        />
      </View>
      <NameSplitChoice match={match} onDecide={decideScout} />
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.surface },
  otherChoices: {
    alignItems: 'flex-end',
    marginTop: -SPACING.row,
    paddingHorizontal: SPACING.row,
    backgroundColor: palette.surface,
  },
}));
