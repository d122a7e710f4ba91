import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatNumber } from '@/formatting/text';
import { t } from '@/i18n';
import { AcceptTapContext } from '../overlays/DoubleTapGuard';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface StepperProps {
  label: string;
  detail: string;
  value: number;
  step: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** Repeated taps on a stepper are intended, so `DoubleTapGuard` does not apply. */
const acceptEveryTap = () => true;

/** A panel row that changes a number between 0 and `maxValue` without a keyboard. */
export function Stepper({ label, detail, value, step, maxValue, onChange }: StepperProps) {
  function changeValue(offset: number) {
    const nextValue = Math.min(maxValue, Math.max(0, Number((value + offset).toFixed(2))));
    AccessibilityInfo.announceForAccessibility(formatNumber(nextValue));
    onChange(nextValue);
  }

  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={
        <View style={styles.controls}>
          <AcceptTapContext value={acceptEveryTap}>
            <IconButton
              label={t('common.stepper.decrease', { label })}
              icon={Minus}
              tone={value > 0 ? 'accent' : 'secondary'}
              isTinted
              onPress={() => changeValue(-step)}
            />
            <AppText variant="title" align="center" style={styles.value}>
              {formatNumber(value)}
            </AppText>
            <IconButton
              label={t('common.stepper.increase', { label })}
              icon={Plus}
              tone={value < maxValue ? 'accent' : 'secondary'}
              isTinted
              onPress={() => changeValue(step)}
            />
          </AcceptTapContext>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52 },
});
