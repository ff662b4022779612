import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { getDayOffset, getDurationMinutes } from '../../../functions/domain/bookingSchedule.js';
import { getStopName } from '../../../functions/domain/bookingText.js';
import { formatDuration } from '../../../functions/domain/format.js';
import { colors } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { cancelledTextStyle, ScheduleTime } from './ScheduleTime.js';

function DottedLine() {
  return (
    <View aria-hidden style={styles.line}>
      <Svg width="100%" height={2}>
        <Line
          x1={1}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.secondaryText}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeDasharray="0.5 5"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function AirportCode({ iata, isLarge, isCancelled }) {
  return (
    <Text
      variant="hero"
      style={[isLarge ? styles.largeCode : styles.code, isCancelled && cancelledTextStyle]}
    >
      {iata ?? '—'}
    </Text>
  );
}

function Stop({ booking, schedule, side }) {
  const isTrailing = side === 'end';
  return (
    <Column gap={1} style={styles.stop}>
      <Text variant="caption" numberOfLines={1} align={isTrailing ? 'right' : 'left'}>
        {getStopName(booking, side)}
      </Text>
      <ScheduleTime
        endpoint={schedule[side]}
        dayOffset={getDayOffset(schedule, schedule[side])}
        isCancelled={schedule.isCancelled}
        isTrailing={isTrailing}
      />
    </Column>
  );
}

/** The airport codes, cities, times and duration of a flight. */
export function FlightRoute({ booking, schedule, isLarge }) {
  const { fromIata, toIata } = booking.details;
  const { isCancelled } = schedule;
  const durationMinutes = getDurationMinutes(schedule);
  return (
    <View>
      <Row>
        <AirportCode iata={fromIata} isLarge={isLarge} isCancelled={isCancelled} />
        <Column isFlexible gap={0}>
          <Row gap={6}>
            <DottedLine />
            <Icon
              name="airplane"
              size={18}
              color={isCancelled ? colors.secondaryText : colors.brightAccent}
            />
            <DottedLine />
          </Row>
          {durationMinutes && (
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
              {formatDuration(durationMinutes)}
            </Text>
          )}
        </Column>
        <AirportCode iata={toIata} isLarge={isLarge} isCancelled={isCancelled} />
      </Row>
      <Row style={styles.stops}>
        <Stop booking={booking} schedule={schedule} side="start" />
        <Stop booking={booking} schedule={schedule} side="end" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, flexShrink: 0 },
  largeCode: { fontSize: 42, flexShrink: 0 },
  line: { flex: 1, height: 2 },
  stops: { alignItems: 'flex-start' },
  stop: { flex: 1 },
});
