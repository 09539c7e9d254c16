import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { READABLE_WIDTH, space } from './tokens';

/** A list of any length that fills a `Screen` whose `scroll` is off. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <View style={styles.readable}>
      <FlashList
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readable: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.gutter },
});
