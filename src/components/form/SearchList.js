import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Divider } from '../base/Layout.js';
import { RowContent } from '../base/ListRow.js';
import { Sheet } from '../base/Sheet.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { TextField } from './TextField.js';

/**
 * A search box over a list. `searchOptions(query)` returns `{ value, title, subtitle, leading }`
 * objects, also for an empty query. `emptyQueryText` shows while an empty query has no options.
 */
export function SearchList({
  searchOptions,
  selectedValue,
  onSelect,
  placeholder,
  emptyQueryText,
  autoFocus,
}) {
  const [query, setQuery] = useState('');
  const options = useMemo(() => searchOptions(query.trim()), [searchOptions, query]);

  function renderOption({ item: { value, ...content } }) {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        aria-selected={isSelected}
        onPress={() => onSelect(value)}
        pressedScale={1}
        style={styles.option}
      >
        <RowContent
          {...content}
          trailing={isSelected && <Icon name="checkmark" color={colors.brightAccent} />}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <TextField
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlatList
        data={options}
        keyExtractor={({ value }) => value}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color={colors.secondaryText} align="center" style={styles.emptyText}>
            {query.trim() ? `Nothing matches “${query.trim()}”.` : emptyQueryText}
          </Text>
        }
      />
    </View>
  );
}

/** A SearchList in a sheet that closes on selection. */
export function SearchSheet({ isOpen, onClose, title, onSelect, ...listProps }) {
  function handleSelect(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={title}>
      <SearchList autoFocus onSelect={handleSelect} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 6 },
  option: { minHeight: 54, justifyContent: 'center', paddingVertical: 10, paddingHorizontal: 4 },
  emptyText: { padding: 28 },
});
