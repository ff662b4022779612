import { ScrollView, StyleSheet } from 'react-native';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/** A sheet of choices. Each of `actions` holds ListRow's props; choosing one closes the sheet. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ScrollView contentContainerStyle={styles.list}>
        {actions.map(({ onPress, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
