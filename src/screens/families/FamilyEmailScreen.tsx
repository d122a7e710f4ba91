import Mail from 'lucide-react-native/icons/mail';
import { useMemo } from 'react';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextButton } from '@/components/ui/TextButton';
import type { ScoutRecords } from '@/domain/records/troop';
import { listFamilies, type Family } from '@/domain/scouts/families';
import { formatDate } from '@/formatting/dates';
import { formatScoutNames } from '@/formatting/scouts';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { FamilyEmailSummary } from './FamilyEmailSummary';
import { FamilyRow, MissingEmailRow } from './FamilyRows';
import { useFamilyEmails } from './useFamilyEmails';

const MIN_HEADER_HEIGHT = 160;

export function FamilyEmailScreen() {
  const roster = useActiveRoster();
  const families = useMemo(() => listFamilies(roster), [roster]);
  const { progress, isBusy, openDraft, skipFamily, resetProgress } = useFamilyEmails();
  const getStatus = ({ key }: Family) => progress?.statusByFamilyKey[key];
  const nextFamily = families.find((family) => !getStatus(family));

  return (
    <Screen
      title={t('families.title')}
      subtitle={
        progress ? t('families.startedOn', { date: formatDate(progress.startedOn) }) : undefined
      }
      actions={
        progress && <TextButton isInHeader label={t('families.restart')} onPress={resetProgress} />
      }
      footer={
        nextFamily && (
          <>
            <AppText variant="label">
              {t('families.next', { names: formatScoutNames(nextFamily.scouts) })}
            </AppText>
            <ButtonRow>
              <Button
                label={t('families.skip')}
                isDisabled={isBusy}
                onPress={() => skipFamily(nextFamily)}
              />
              <Button
                variant="primary"
                icon={Mail}
                label={t('families.open')}
                isBusy={isBusy}
                onPress={() => openDraft(nextFamily)}
              />
            </ButtonRow>
          </>
        )
      }
    >
      <PanelList<Family | ScoutRecords>
        header={<FamilyEmailSummary statuses={families.map(getStatus)} />}
        minHeaderHeight={MIN_HEADER_HEIGHT}
        sections={[
          { key: 'families', title: t('families.sectionTitle'), data: families },
          {
            key: 'noEmail',
            title: t('families.noEmail'),
            data: roster.filter(({ scout }) => scout.familyEmails === null),
          },
        ]}
        getRowKey={(row) => ('scout' in row ? row.scout.id : row.key)}
        renderRow={(row) =>
          'scout' in row ? (
            <MissingEmailRow scout={row.scout} />
          ) : (
            <FamilyRow
              family={row}
              status={getStatus(row)}
              isNext={row === nextFamily}
              onPress={() => openDraft(row)}
            />
          )
        }
      />
    </Screen>
  );
}
