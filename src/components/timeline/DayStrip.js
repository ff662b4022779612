import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatDate } from '../../../functions/domain/format.js';
import { colors, getTint, radii, spacing } from '../../styles/tokens.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

const CELL_WIDTH = 48;

const getItemLayout = (_, index) => ({ length: CELL_WIDTH, offset: CELL_WIDTH * index, index });

const DayCell = memo(function DayCell({ date, hasBookings, isSelected, isToday, onSelect }) {
  const color = isSelected ? colors.brightAccent : colors.secondaryText;
  return (
    <Touchable
      label={`Go to ${formatDate(date, 'EEEE d MMMM')}`}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text
        maxFontSizeMultiplier={1.1}
        color={isToday ? colors.text : color}
        style={styles.weekday}
      >
        {isToday ? 'Today' : formatDate(date, 'EEE')}
      </Text>
      <Text
        variant="time"
        maxFontSizeMultiplier={1.2}
        color={hasBookings && !isSelected ? colors.text : color}
      >
        {formatDate(date, 'd')}
      </Text>
      <View style={[styles.dot, hasBookings && { backgroundColor: color }]} />
    </Touchable>
  );
});

/** The trip's `days` in a row, which keeps `selectedDate` in view. */
export function DayStrip({ days, selectedDate, today, onSelect }) {
  const listRef = useRef(null);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * CELL_WIDTH });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={days}
      extraData={selectedDate}
      getItemLayout={getItemLayout}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => (
        <DayCell
          {...item}
          isSelected={item.date === selectedDate}
          isToday={item.date === today}
          onSelect={onSelect}
        />
      )}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  content: { paddingLeft: spacing.screen, paddingRight: 8 },
  cell: {
    width: CELL_WIDTH,
    paddingTop: 5,
    paddingBottom: 6,
    alignItems: 'center',
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: getTint(colors.brightAccent) },
  weekday: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  dot: { width: 4, height: 4, marginTop: 2, borderRadius: 2 },
});
