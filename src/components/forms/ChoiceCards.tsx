import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { joinLabelParts } from '@/formatting/text';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { createStyleHook, layoutStyles, SIZES, SPACING, usePalette } from '@/theme';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

/** A longer title would wrap too often in half the width of a phone. */
const MAX_SIDE_BY_SIDE_TITLE_LENGTH = 24;

interface ChoiceOption<Value> {
  value: Value;
  overline: string;
  title: string;
  detail?: string;
}

interface ChoiceCardsProps<Value> {
  title: string;
  message?: string;
  options: readonly ChoiceOption<Value>[];
  /** Null while the question is unanswered. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A panel row that asks one question and shows each answer as a card. */
export function ChoiceCards<Value extends string>({
  title,
  message,
  options,
  value,
  onChange,
}: ChoiceCardsProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  const isStacked =
    useIsCompactLayout() ||
    options.length > 2 ||
    options.some((option) => option.title.length > MAX_SIDE_BY_SIDE_TITLE_LENGTH);

  return (
    <View style={styles.row}>
      <View>
        <AppText variant="label">{title}</AppText>
        {message ? (
          <AppText variant="caption" tone="secondary">
            {message}
          </AppText>
        ) : null}
      </View>
      <Stack
        role="radiogroup"
        aria-label={title}
        gap="small"
        direction={isStacked ? 'column' : 'row'}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const Icon = isSelected ? CircleCheck : Circle;
          return (
            <AppPressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={joinLabelParts(title, option.overline, option.title, option.detail)}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.card,
                !isStacked && layoutStyles.fill,
                isSelected && styles.selectedCard,
                pressed && layoutStyles.pressed,
              ]}
            >
              <Icon size={18} color={isSelected ? palette.accent : palette.secondaryText} />
              <View style={layoutStyles.fill}>
                <AppText variant="caption" tone="secondary">
                  {option.overline}
                </AppText>
                <AppText variant="label">{option.title}</AppText>
                {option.detail ? (
                  <AppText variant="caption" tone="secondary">
                    {option.detail}
                  </AppText>
                ) : null}
              </View>
            </AppPressable>
          );
        })}
      </Stack>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { gap: SPACING.small, padding: SPACING.row, backgroundColor: palette.surface },
  card: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selectedCard: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
}));
