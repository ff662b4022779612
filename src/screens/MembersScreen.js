import { StyleSheet } from 'react-native';
import { formatCount } from '../../functions/domain/text.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { Column, SectionLabel } from '../components/base/Layout.js';
import { Text } from '../components/base/Text.js';
import { CardList } from '../components/app/CardList.js';
import { InviteCard } from '../components/members/InviteCard.js';
import { MemberRow } from '../components/members/MemberRow.js';
import { useLeaveTrip } from '../hooks/useLeaveTrip.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { spacing } from '../styles/tokens.js';

function describeRole({ isOrganizer, members }) {
  if (!isOrganizer) return 'Only the organizer can invite people.';
  if (members.length === 1) return 'It’s just you so far. Traveling solo works too.';
  return 'You organize this trip, so you can’t leave it. To end it for everyone, delete it from the Timeline’s menu.';
}

function MemberList({ view }) {
  const { members, userId, isOrganizer } = view;
  return (
    <CardList
      data={members}
      keyExtractor={(member) => member.userId}
      renderItem={({ item }) => (
        <MemberRow member={item} isCurrentUser={item.userId === userId} canRemove={isOrganizer} />
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          {isOrganizer && <InviteCard view={view} />}
          <SectionLabel>{formatCount(members.length, 'member')}</SectionLabel>
        </Column>
      }
      ListFooterComponent={
        <Text variant="caption" align="center" style={styles.note}>
          {describeRole(view)}
        </Text>
      }
    />
  );
}

export function MembersScreen() {
  const view = useOpenTrip();
  const leaveTrip = useLeaveTrip(view);
  const { trip, isOrganizer } = view;
  return (
    <Screen
      title="Members"
      subtitle={trip.name}
      footer={
        !isOrganizer && (
          <Button variant="danger" icon="exit-outline" title="Leave trip" onPress={leaveTrip} />
        )
      }
    >
      {view.hasLoaded('members') ? (
        <MemberList view={view} />
      ) : (
        <LoadingState subject="the members" error={view.getLoadError('members')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.gap },
  note: { marginTop: 18, paddingHorizontal: 20 },
});
