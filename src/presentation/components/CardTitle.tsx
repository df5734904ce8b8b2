import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The heading inside a card. `children` stand at its end, or under it where they do not fit. */
export function CardTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
