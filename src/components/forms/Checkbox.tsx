import { View } from 'react-native';
import { createStyleHook, layoutStyles } from '@/theme';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { CheckMark } from '../ui/RowMarks';

interface CheckboxProps {
  isChecked: boolean;
  isDisabled?: boolean;
}

/** The box alone. The enclosing row supplies the role, state and touch target. */
export function Checkbox({ isChecked, isDisabled = false }: CheckboxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox, isDisabled && layoutStyles.disabled]}>
      {isChecked && <CheckMark />}
    </View>
  );
}

export function CheckboxRow({ isChecked, ...rowProps }: CheckboxProps & ListRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      isHighlighted={isChecked}
      leading={<Checkbox isChecked={isChecked} isDisabled={rowProps.isDisabled} />}
      trailing={null}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.controlBorder,
  },
  checkedBox: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
