import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';

interface FooterValueProps {
  text: string;
  actionLabel: string;
  onPress: () => void;
}

/** One line above a screen's main button, with a value that the button saves and an action that edits it. */
export function FooterValue({ text, actionLabel, onPress }: FooterValueProps) {
  return (
    <View style={styles.row}>
      <AppText>{text}</AppText>
      <TextButton label={actionLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.small,
  },
});
