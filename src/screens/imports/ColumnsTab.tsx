import { StyleSheet } from 'react-native';
import { CheckboxRow } from '@/components/forms/Checkbox';
import { PanelList } from '@/components/layout/PanelList';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Chevron } from '@/components/ui/RowMarks';
import { hasNameColumn, listUnreadColumns, type Layout } from '@/domain/imports/columns/layout';
import { findMissingRole, isColumnRead, type Column } from '@/domain/imports/columns/roles';
import type { ImportFile } from '@/domain/imports/types';
import { joinLabelParts } from '@/formatting/text';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE } from '@/theme';
import { formatColumnName, formatRole } from './formatters';

interface ColumnsTabProps {
  file: ImportFile;
  onChange: (changes: Partial<Layout>) => unknown;
  onEdit: (column: Column) => void;
}

export function ColumnsTab({ file: { layout, dateOrder }, onChange, onEdit }: ColumnsTabProps) {
  const count = listUnreadColumns(layout).length;
  const isDayFirst = dateOrder === 'dayFirst';

  function renderColumn(column: Column) {
    const name = formatColumnName(column);
    const missingRole = findMissingRole(column.role, layout.columns);
    const status = missingRole
      ? t('imports.columns.needsRole', { role: formatRole(missingRole) })
      : formatRole(column.role);
    return (
      <ListRow
        aria-label={joinLabelParts(name, status, column.example)}
        title={name}
        detail={column.example}
        trailing={
          <>
            <AppText
              variant="label"
              align="right"
              tone={isColumnRead(column, layout.columns) ? 'accent' : 'warning'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.status}
            >
              {status}
            </AppText>
            <Chevron direction="right" />
          </>
        }
        onPress={() => onEdit(column)}
      />
    );
  }

  return (
    <PanelList
      header={
        hasNameColumn(layout) ? (
          <Callout
            tone={count > 0 ? 'warning' : 'accent'}
            title={
              count > 0 ? t('imports.omissions.columns', { count }) : t('imports.columns.allRead')
            }
            message={t('imports.columns.hint')}
          />
        ) : (
          <Callout
            tone="warning"
            title={t('imports.columns.noNames.title')}
            message={t('imports.columns.noNames.message')}
          />
        )
      }
      sections={[{ key: 'columns', data: layout.columns }]}
      getRowKey={({ index }) => String(index)}
      renderRow={renderColumn}
      footer={
        dateOrder && (
          <Panel>
            <CheckboxRow
              title={t('imports.dayFirst.option')}
              detail={t(`imports.dayFirst.examples.${dateOrder}`)}
              isChecked={isDayFirst}
              onPress={() => onChange({ dateOrder: isDayFirst ? 'monthFirst' : 'dayFirst' })}
            />
          </Panel>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '45%' } });
