import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/theme';
import { BrandLogo } from '../ui/Brand';
import { ContourLines } from '../ui/ContourLines';

/** Centers the logo and `children` over contour lines. */
export function BrandedBody({ children }: PropsWithChildren) {
  return (
    <View style={layoutStyles.fill}>
      <ContourLines placement="center" />
      <ScrollView contentContainerStyle={styles.content}>
        <BrandLogo />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 36,
    padding: 28,
  },
});
