import type { ReactNode } from 'react';
import {
  EDITION_YEARS,
  flattenTree,
  type BadgeEdition,
  type BadgeRequirement,
  type EditionYear,
} from '@/catalogue';
import { RadioChips } from '@/components/forms/RadioChips';
import { PanelList } from '@/components/layout/PanelList';
import { t } from '@/i18n';
import { OfficialPageLink } from './OfficialPageLink';
import { RequirementRow } from './RequirementRow';

const YEAR_OPTIONS = EDITION_YEARS.map((value) => ({ value, label: String(value) })).reverse();

const getRowKey = ({ id }: BadgeRequirement) => id;
const renderRow = (requirement: BadgeRequirement) => <RequirementRow requirement={requirement} />;

interface BadgeRequirementsTabProps {
  edition: BadgeEdition;
  onChangeYear: (year: EditionYear) => void;
  header: ReactNode;
  minHeaderHeight: number;
}

export function BadgeRequirementsTab({
  edition,
  onChangeYear,
  header,
  minHeaderHeight,
}: BadgeRequirementsTabProps) {
  return (
    <PanelList
      sections={[{ key: 'requirements', data: flattenTree(edition.requirements) }]}
      getRowKey={getRowKey}
      renderRow={renderRow}
      minHeaderHeight={minHeaderHeight}
      header={
        <>
          {header}
          <RadioChips
            label={t('badges.edition.label')}
            options={YEAR_OPTIONS}
            value={edition.year}
            onChange={onChangeYear}
          />
        </>
      }
      footer={<OfficialPageLink url={edition.url} />}
    />
  );
}
