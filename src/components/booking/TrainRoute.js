import { StyleSheet, View } from 'react-native';
import { getDayOffset } from '../../../functions/domain/bookingSchedule.js';
import { getStopName } from '../../../functions/domain/bookingText.js';
import { bookingTypeStyles, colors, getTint } from '../../styles/tokens.js';
import { Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { cancelledTextStyle, ScheduleTime } from './ScheduleTime.js';

const LINE_COLOR = bookingTypeStyles.train.color;

function Stop({ booking, schedule, side, isLarge }) {
  const isOrigin = side === 'start';
  return (
    <Row gap={10}>
      <View style={styles.rail}>
        <View style={[styles.track, !isOrigin && styles.drawnTrack]} />
        <View style={[styles.marker, !isOrigin && styles.filledMarker]} />
        <View style={[styles.track, isOrigin && styles.drawnTrack]} />
      </View>
      <Text
        variant={isLarge ? 'heading' : 'strong'}
        numberOfLines={isLarge ? undefined : 2}
        style={[styles.station, schedule.isCancelled && cancelledTextStyle]}
      >
        {getStopName(booking, side) ?? 'Station not set'}
      </Text>
      <View style={styles.time}>
        <ScheduleTime
          isTrailing
          endpoint={schedule[side]}
          dayOffset={getDayOffset(schedule, schedule[side])}
          isCancelled={schedule.isCancelled}
        />
      </View>
    </Row>
  );
}

/** The two stations of a train, joined by a line, with their times. */
export function TrainRoute(props) {
  return (
    <View>
      <Stop {...props} side="start" />
      <Stop {...props} side="end" />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 18, alignSelf: 'stretch', alignItems: 'center' },
  track: { flex: 1, width: 2 },
  drawnTrack: { backgroundColor: getTint(LINE_COLOR, 0.45) },
  marker: {
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: LINE_COLOR,
    backgroundColor: colors.surface,
  },
  filledMarker: { backgroundColor: LINE_COLOR },
  station: { flex: 1, marginVertical: 7 },
  time: { maxWidth: '45%' },
});
