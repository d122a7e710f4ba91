import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/context/contexts';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatAge, formatScoutNames, formatScoutRank } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { layoutStyles, SIZES } from '@/theme';
import { SelectableRow, SelectionSummary } from '../forms/SelectionRows';
import { PanelList } from '../layout/PanelList';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { NoScouts } from './NoScouts';
import {
  getFilterControlsHeight,
  NoMatchingScouts,
  RosterFilterControls,
} from './RosterFilterControls';

interface ScoutPickerProps {
  roster: Roster;
  selection: SelectionStore;
  /** A short instruction above the search field. */
  prompt?: string;
  /** The text after a row's patrol and age. Defaults to the rank. */
  formatDetail?: (records: ScoutRecords) => string;
  /** A disabled row is listed last and ignores taps. "Select all" selects it, so it counts as skipped. */
  isScoutDisabled?: (records: ScoutRecords) => boolean;
  formatSummary?: (selectedCount: number) => string;
  /** A separate control at the end of a row. The row's detail is then the patrol alone. */
  renderAccessory?: (records: ScoutRecords) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

const MIN_PROMPT_HEIGHT = 30;

const getScoutId = ({ scout }: ScoutRecords) => scout.id;

/** The multi-select scout list of every bulk flow. It fills the body of a screen. */
export const ScoutPicker = memo(function ScoutPicker({
  roster,
  selection,
  prompt,
  formatDetail = formatScoutRank,
  isScoutDisabled,
  formatSummary,
  renderAccessory,
  header,
  footer,
}: ScoutPickerProps) {
  const today = useToday();
  const filter = useRosterFilter(roster);
  const { matchingScouts, archivedMatches } = filter;
  const hasMatches = matchingScouts.length > 0;

  const sections = useMemo(() => {
    const enabledScouts = matchingScouts.filter((records) => !isScoutDisabled?.(records));
    const disabledScouts = matchingScouts.filter((records) => isScoutDisabled?.(records));
    return [{ key: 'scouts', data: [...enabledScouts, ...disabledScouts] }];
  }, [matchingScouts, isScoutDisabled]);

  const renderRow = useCallback(
    (records: ScoutRecords) => {
      const { scout } = records;
      const row = (
        <SelectableRow
          rowId={scout.id}
          title={getDisplayName(scout)}
          detail={joinDetails(
            scout.patrol,
            !renderAccessory &&
              joinDetails(
                scout.birthDate && formatAge(scout.birthDate, today),
                formatDetail(records),
              ),
            scout.archivedOn && t('scouts.archive.label'),
          )}
          isDisabled={isScoutDisabled?.(records)}
          selection={selection}
        />
      );
      if (!renderAccessory) return row;
      return (
        <View style={styles.rowWithAccessory}>
          <View style={layoutStyles.fill}>{row}</View>
          {renderAccessory(records)}
        </View>
      );
    },
    [formatDetail, isScoutDisabled, renderAccessory, selection, today],
  );

  return (
    <PanelList
      sections={sections}
      getRowKey={getScoutId}
      renderRow={renderRow}
      minHeaderHeight={
        getFilterControlsHeight(filter) +
        SIZES.row +
        (prompt ? MIN_PROMPT_HEIGHT : 0) +
        (header ? SIZES.button : 0)
      }
      isHeaderAttached={hasMatches}
      header={
        <>
          {header}
          {prompt ? (
            <AppText variant="caption" tone="secondary">
              {prompt}
            </AppText>
          ) : null}
          {roster.length > 0 && <RosterFilterControls filter={filter} />}
          {hasMatches && (
            <SelectionSummary
              listedIds={matchingScouts.map(getScoutId)}
              selection={selection}
              formatSummary={formatSummary}
            />
          )}
        </>
      }
      footer={
        <>
          {archivedMatches.length > 0 && (
            <Callout
              title={t('scouts.archive.matchesTitle', { names: formatScoutNames(archivedMatches) })}
              message={t('scouts.archive.matchesMessage')}
            />
          )}
          {footer}
        </>
      }
      emptyState={roster.length > 0 ? <NoMatchingScouts filter={filter} /> : <NoScouts />}
    />
  );
});

const styles = StyleSheet.create({ rowWithAccessory: { flexDirection: 'row' } });
