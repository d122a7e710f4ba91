import { ChoiceCards } from '@/components/forms/ChoiceCards';
import { hasUncertainSplit, type ScoutMatch } from '@/domain/imports/matching/matchScouts';
import { getFullName } from '@/domain/scouts/names';
import { t } from '@/i18n';
import type { TableImportState } from './useTableImport';

interface NameSplitChoiceProps {
  match: ScoutMatch;
  onDecide: TableImportState['decideScout'];
}

/** Shows how a new scout's full name is split, where it could be split otherwise. */
export function NameSplitChoice({ match, onDecide }: NameSplitChoiceProps) {
  if (!hasUncertainSplit(match)) return null;
  const { imported } = match;
  return (
    <ChoiceCards
      title={t('imports.scouts.splitTitle', { name: getFullName(imported.profile) })}
      options={imported.nameSplits.map(({ firstName, lastName }) => ({
        value: firstName,
        overline: t('imports.columns.roles.lastName'),
        title: lastName ?? '',
        detail: t('imports.scouts.splitDetail', { firstName }),
      }))}
      value={imported.profile.firstName}
      onChange={(firstName) => onDecide(imported, { firstName })}
    />
  );
}
