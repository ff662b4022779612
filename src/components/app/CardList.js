import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { FadeIn } from '../base/FadeIn.js';

function Separator() {
  return <View style={styles.separator} />;
}

/** The recycling counterpart of ScrollBody, for cards that change order. Props go to FlashList. */
export function CardList({ hasFloatingButton, ...listProps }) {
  return (
    <FadeIn>
      <FlashList
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingTop: 4,
          paddingBottom: hasFloatingButton ? spacing.floatingButtonClearance : 24,
        }}
        {...listProps}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.gap },
});
