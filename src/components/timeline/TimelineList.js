import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { describeBookingStatus } from '../../../functions/domain/flightStatusText.js';
import {
  buildTimelineRows,
  findDayIndex,
  listTimelineDays,
} from '../../../functions/domain/timeline.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { canEditBooking } from '../../stores/tripViews.js';
import { colors, spacing } from '../../styles/tokens.js';
import { getDeviceDate } from '../../utils/clock.js';
import { Row } from '../base/Layout.js';
import { DayHeader, ReviewHeader } from './DayHeader.js';
import { DayStrip } from './DayStrip.js';
import { EntryRow } from './EntryRow.js';
import { ReviewRow } from './ReviewRow.js';

// Rows receive only primitives and stable objects, so an edit renders only the rows it changes.
const ROWS_BY_KIND = {
  day: memo(DayHeader),
  entry: memo(EntryRow),
  review: memo(ReviewRow),
  reviewHeader: memo(ReviewHeader),
};

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

const findOverviewIndex = (rows) => rows.findIndex(({ kind }) => kind === 'overview');
const getRowKey = ({ key }) => key;
const getRowType = ({ kind, booking, side }) =>
  kind === 'entry' ? `${booking.type}:${side}` : kind;

/** The day strip, with `filter` at its end, above the rows of `view`. It opens at `overview`. */
export function TimelineList({ view, now, overview, filter }) {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const today = getDeviceDate(now);
  const rows = useMemo(() => buildTimelineRows(view, today), [view, today]);
  const days = useMemo(() => listTimelineDays(view.trip, rows), [view.trip, rows]);
  const [openingIndex] = useState(() => findOverviewIndex(rows));
  const [selectedDate, setSelectedDate] = useState(
    () => rows.slice(openingIndex).find(({ date }) => date)?.date,
  );
  // A day near the end cannot scroll to the top, so a tapped day stays selected until the next drag.
  const isSelectionPinnedRef = useRef(false);

  const tripId = view.trip.id;
  const openBooking = useCallback(
    ({ id }) => navigation.navigate('Booking', { tripId, bookingId: id }),
    [navigation, tripId],
  );
  const editBooking = useCallback(
    ({ id }) => navigation.navigate('BookingForm', { tripId, bookingId: id }),
    [navigation, tripId],
  );

  const scrollToDate = useLatestCallback((date) => {
    isSelectionPinnedRef.current = true;
    setSelectedDate(date);
    const dayIndex = findDayIndex(rows, date);
    const index = date === today ? findOverviewIndex(rows) : dayIndex;
    const animated = !isMotionReduced;
    if (dayIndex < 0) listRef.current.scrollToEnd({ animated });
    else listRef.current.scrollToIndex({ index, animated });
  });

  const selectVisibleDate = useCallback(({ viewableItems }) => {
    const date = viewableItems.find(({ item }) => item?.date)?.item.date;
    if (date && !isSelectionPinnedRef.current) setSelectedDate(date);
  }, []);

  function getBookingProps({ kind, booking, status }) {
    if (kind === 'review') return { canEdit: canEditBooking(view, booking), onEdit: editBooking };
    const statusChip = describeBookingStatus(booking, status, now);
    return {
      statusText: statusChip?.text,
      statusTone: statusChip?.tone,
      isRefused: view.mutations.some(({ refusal, targetId }) => refusal && targetId === booking.id),
    };
  }

  function renderRow({ item: { key, ...row } }) {
    if (row.kind === 'overview') return overview;
    const RowComponent = ROWS_BY_KIND[row.kind];
    if (!row.booking) return <RowComponent {...row} />;
    return <RowComponent {...row} {...getBookingProps(row)} onOpen={openBooking} />;
  }

  return (
    <>
      {(days.length > 0 || filter) && (
        <Row gap={0} style={styles.toolbar}>
          <DayStrip days={days} selectedDate={selectedDate} today={today} onSelect={scrollToDate} />
          {filter}
        </Row>
      )}
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={openingIndex || undefined}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={selectVisibleDate}
        onScrollBeginDrag={() => (isSelectionPinnedRef.current = false)}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: 8, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.floatingButtonClearance },
});
