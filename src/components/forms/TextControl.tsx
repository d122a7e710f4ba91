import { use, useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IsPreloadingContext } from '@/context/contexts';
import { ColorSchemeContext, usePalette } from '@/theme';
import { ScrollToViewContext } from '../layout/useScrollToView';
import { useFieldStyles } from './Field';

export interface TextControlProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A bordered text input without a visible label. */
export function TextControl({
  label,
  isInvalid = false,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextControlProps) {
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const colorScheme = useContext(ColorSchemeContext);
  const scrollToView = useContext(ScrollToViewContext);
  const controlRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  // `autoFocus` acts only when an input mounts, and can fail while it is hidden or has no size.
  const isFocusPending = inputProps.autoFocus && use(IsPreloadingContext);
  return (
    <View
      ref={controlRef}
      style={[
        fieldStyles.control,
        isFocused && fieldStyles.focusedControl,
        isInvalid && fieldStyles.invalidControl,
      ]}
    >
      {leading}
      <TextInput
        key={isFocusPending ? 'preloaded' : 'opened'}
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
          scrollToView?.(controlRef.current);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[fieldStyles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
