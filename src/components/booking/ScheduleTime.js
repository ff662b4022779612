import { StyleSheet, View } from 'react-native';
import { formatDayOffset } from '../../../functions/domain/format.js';
import { colors } from '../../styles/tokens.js';
import { Text } from '../base/Text.js';

export const cancelledTextStyle = {
  textDecorationLine: 'line-through',
  color: colors.secondaryText,
};

/** A time of `getBookingSchedule`. A changed one is coloured, beside the struck-through old one. */
export function ScheduleTime({ endpoint, dayOffset = 0, isCancelled, isTrailing, style }) {
  if (!endpoint?.time) return null;
  const { time, replacedTime, isLate } = endpoint;
  const changeColor = isLate ? colors.warning : colors.success;
  return (
    <View style={[styles.row, isTrailing && styles.trailing]}>
      <Text
        variant="time"
        color={replacedTime && changeColor}
        style={[style, isCancelled && cancelledTextStyle]}
      >
        {time}
      </Text>
      {replacedTime && (
        <Text variant="caption" aria-label={`was ${replacedTime}`} style={styles.replaced}>
          {replacedTime}
        </Text>
      )}
      {dayOffset !== 0 && (
        <Text variant="caption" color={colors.brightAccent} style={styles.dayOffset}>
          {formatDayOffset(dayOffset)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
    flexShrink: 1,
  },
  trailing: { justifyContent: 'flex-end' },
  replaced: { textDecorationLine: 'line-through', fontVariant: ['tabular-nums'] },
  dayOffset: { fontWeight: '700' },
});
