import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listMemberBookings } from '../../../functions/domain/myPlan.js';
import { formatCount } from '../../../functions/domain/text.js';
import { getTripWarnings } from '../../stores/tripViews.js';
import { colors, spacing } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';
import { Column } from '../base/Layout.js';
import { UpNextCard } from '../upNext/UpNextCard.js';
import { NightsBar } from './NightsBar.js';
import { getPlanName, PlanFilter } from './PlanFilter.js';
import { TimelineList } from './TimelineList.js';
import { TripNotices } from './TripNotices.js';

/** The bookings of a trip that has some, for everyone or for one member. */
export function Timeline({ view, now }) {
  const [memberId, setMemberId] = useState(null);
  const member = view.members.find(({ userId }) => userId === memberId);
  const filteredView = useMemo(
    () => (member ? { ...view, bookings: listMemberBookings(view, member.userId) } : view),
    [view, member],
  );
  const hiddenCount = view.bookings.length - filteredView.bookings.length;

  const overview = (
    <Column style={styles.overview}>
      {member && (
        <Banner
          icon="person"
          color={colors.info}
          text={getPlanName(member, view.userId)}
          detail={`${hiddenCount ? formatCount(hiddenCount, 'booking') : 'No bookings'} hidden`}
          actionLabel="Show all"
          onPress={() => setMemberId(null)}
        />
      )}
      <TripNotices view={view} />
      {(!member || member.userId === view.userId) && <UpNextCard view={view} now={now} />}
      <NightsBar trip={view.trip} warnings={getTripWarnings(view)} />
    </Column>
  );
  const filter = view.members.length > 1 && (
    <PlanFilter view={view} selectedMember={member} onChange={setMemberId} />
  );

  // The key reopens the list at its overview when the filter changes.
  return (
    <TimelineList
      key={member?.userId}
      view={filteredView}
      now={now}
      overview={overview}
      filter={filter}
    />
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: spacing.gap, paddingBottom: 8 },
});
