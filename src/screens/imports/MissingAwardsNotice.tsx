import { useState } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import type { MissingAwards } from '@/domain/imports/missingAwards';
import { getFullName } from '@/domain/scouts/names';
import { formatList } from '@/formatting/text';
import { t } from '@/i18n';
import { formatImportedItem } from './formatters';

const MAX_SUMMARIZED_SCOUT_COUNT = 2;

const formatAwards = ({ steps }: MissingAwards) =>
  formatList(
    steps.map(({ awardType, awardId }) => formatImportedItem({ type: awardType, id: awardId })),
  );

/** Points out the awards that are marked reported on this phone and that Scoutbook's export lacks. */
export function MissingAwardsNotice({
  missingAwards,
}: {
  missingAwards: readonly MissingAwards[];
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (missingAwards.length === 0) return null;

  const title = t('imports.missingAwards.title', {
    count: missingAwards.flatMap(({ steps }) => steps).length,
  });
  const names = missingAwards.map(({ scout }) => getFullName(scout));
  return (
    <Panel>
      <ListRow
        title={title}
        titleTone="warning"
        detail={formatList(names, MAX_SUMMARIZED_SCOUT_COUNT)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <AppText tone="secondary">{t('imports.missingAwards.message')}</AppText>
          <Panel>
            {missingAwards.map((awards) => (
              <ListRow
                key={awards.scout.id}
                accessible
                title={getFullName(awards.scout)}
                detail={formatAwards(awards)}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </Panel>
  );
}
