import Check from 'lucide-react-native/icons/check';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useMemo } from 'react';
import { ChoiceCards } from '@/components/forms/ChoiceCards';
import { ReviewList } from '@/components/review/ReviewList';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { listAssumptions } from '@/domain/imports/assumptions';
import { t } from '@/i18n';
import { MissingAwardsNotice } from './MissingAwardsNotice';
import { listOmissions } from './omissions';
import type { TabName } from './previewTabs';
import type { TableImportState } from './useTableImport';

const ORIGINS = ['scoutbook', 'camp'] as const;

interface ChangesTabProps {
  state: TableImportState;
  onShowTab: (tabName: TabName) => void;
}

export function ChangesTab({
  state: { preview, review, options, updateOptions },
  onShowTab,
}: ChangesTabProps) {
  const { untrackedRowCount } = preview.file;
  const omissions = useMemo(() => listOmissions(preview, options), [preview, options]);
  const completeKey = untrackedRowCount > 0 ? 'tracked' : 'complete';
  const emptyKey = omissions.length > 0 ? 'partial' : completeKey;

  return (
    <ReviewList
      review={review}
      header={
        <>
          {preview.hasOriginQuestion && (
            <Panel>
              <ChoiceCards
                title={t('imports.origin.title')}
                message={t('imports.origin.message')}
                options={ORIGINS.map((value) => ({
                  value,
                  overline: t(`imports.origin.${value}.overline`),
                  title: t(`imports.origin.${value}.title`),
                }))}
                value={options.origin}
                onChange={(origin) => updateOptions({ origin })}
              />
            </Panel>
          )}
          {listAssumptions(preview.file).map((name) => (
            <Callout
              key={name}
              title={t(`imports.${name}.title`)}
              message={t(`imports.${name}.message`)}
            />
          ))}
          <MissingAwardsNotice missingAwards={preview.missingAwards} />
          {omissions.length > 0 && (
            <Panel>
              {omissions.map(({ tabName, ...texts }) => (
                <ListRow
                  key={texts.title}
                  {...texts}
                  titleTone="warning"
                  onPress={() => onShowTab(tabName)}
                />
              ))}
            </Panel>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={omissions.length > 0 ? FileSearch : Check}
          title={t(`imports.noChanges.${emptyKey}.title`)}
          message={t(`imports.noChanges.${emptyKey}.message`)}
        />
      }
    />
  );
}
