import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Difference, Side } from '@/domain/reconciliation/types';
import { formatSide } from '@/formatting/differences';
import type { Review } from '@/hooks/useReview';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

/** The heading of the review's questions, with a sheet that answers them all at once. */
export function ChooseForAll({
  questions,
  review,
}: {
  questions: readonly Difference[];
  review: Review;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { source } = review.comparison;

  function chooseSide(side: Side | null) {
    // A date in the future is accepted only singly.
    review.setChoice(
      questions.filter(({ reason }) => side !== 'incoming' || reason !== 'futureDate'),
      side,
    );
    setIsSheetOpen(false);
  }

  return (
    <Stack direction="row" style={styles.heading}>
      <AppText role="heading" variant="section">
        {t('review.sections.questions')}
      </AppText>
      {questions.length > 1 && (
        <TextButton label={t('review.chooseForAll.action')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <Sheet title={t('review.chooseForAll.action')} onClose={() => setIsSheetOpen(false)}>
          <AppText tone="secondary">{t('review.chooseForAll.message')}</AppText>
          <Stack gap="small">
            <Button label={formatSide('local', source)} onPress={() => chooseSide('local')} />
            <Button label={formatSide('incoming', source)} onPress={() => chooseSide('incoming')} />
            <Button label={t('review.chooseForAll.defaults')} onPress={() => chooseSide(null)} />
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.screen,
  },
});
