import { StyleSheet } from 'react-native';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { ScheduleTime } from './ScheduleTime.js';

/** Large values under small labels. Each of `facts` is `{ label, value, replacedTime, isLate }`. */
export function FactGrid({ facts }) {
  return (
    <Row style={styles.grid}>
      {facts.map(({ label, value, replacedTime, isLate }) => (
        <Column key={label} gap={3} style={styles.fact}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {replacedTime ? (
            <ScheduleTime endpoint={{ time: value, replacedTime, isLate }} style={styles.value} />
          ) : (
            <Text variant="time" style={styles.value}>
              {value}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'flex-start' },
  fact: { flexGrow: 1, flexShrink: 1 },
  label: { fontSize: 11 },
  value: { fontSize: 19 },
});
