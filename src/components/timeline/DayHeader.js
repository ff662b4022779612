import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../functions/domain/bookingText.js';
import { formatDate } from '../../../functions/domain/format.js';
import { colors } from '../../styles/tokens.js';
import { SectionLabel } from '../base/Layout.js';
import { Text } from '../base/Text.js';

/** A date outside the trip's dates has no `dayNumber`, and shows its year. */
export function DayHeader({ date, dayNumber, isToday, isRepeated }) {
  const note = joinFacts(dayNumber && `Day ${dayNumber}`, isToday && 'Today');
  return (
    <SectionLabel style={styles.header}>
      {formatDate(date, dayNumber ? 'EEE d MMM' : 'EEE d MMM yyyy')}
      {isRepeated && ' again'}
      {note && <Text variant="label" color={colors.accent}>{` · ${note}`}</Text>}
    </SectionLabel>
  );
}

export function ReviewHeader() {
  return (
    <SectionLabel color={colors.warning} style={styles.header}>
      Needs review
    </SectionLabel>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0, paddingVertical: 10 },
});
