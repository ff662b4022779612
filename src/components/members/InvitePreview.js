import { StyleSheet } from 'react-native';
import { formatDateRange } from '../../../functions/domain/format.js';
import { formatCount } from '../../../functions/domain/text.js';
import { colors } from '../../styles/tokens.js';
import { getDeviceDate } from '../../utils/clock.js';
import { Avatar } from '../base/Avatar.js';
import { Banner } from '../base/Banner.js';
import { Card } from '../base/Card.js';
import { Chip } from '../base/Chip.js';
import { Column, Row, SectionLabel } from '../base/Layout.js';
import { ListRow, RowContent } from '../base/ListRow.js';
import { Text } from '../base/Text.js';
import { TripCover } from '../trips/TripCover.js';

const FEATURES = [
  { icon: 'git-commit', title: 'One live plan', subtitle: 'Everyone’s bookings, in order' },
  { icon: 'airplane', title: 'Flight alerts', subtitle: 'Delays, gates and cancellations' },
  { icon: 'heart', title: 'A shared wishlist', subtitle: 'Add ideas and vote on them' },
];

/** `preview` is the result of `getInvitePreview`. */
export function InvitePreview({ preview }) {
  const { name, startDate, endDate, organizerName, memberCount, isMember } = preview;
  return (
    <>
      <TripCover trip={preview}>
        <Row>
          <Chip color={colors.text} icon="people" text={formatCount(memberCount, 'member')} />
        </Row>
        <Column gap={4}>
          <Text variant="title" role="heading">
            {name}
          </Text>
          <Text>{formatDateRange(startDate, endDate, getDeviceDate())}</Text>
        </Column>
      </TripCover>
      <ListRow
        leading={<Avatar name={organizerName} size={44} />}
        title={organizerName}
        subtitle="Organizer"
      />
      {isMember ? (
        <Banner icon="checkmark-circle" color={colors.success} text="You’re already on this trip" />
      ) : (
        <>
          <SectionLabel>When you join</SectionLabel>
          <Card style={styles.features}>
            {FEATURES.map((feature) => (
              <RowContent key={feature.title} {...feature} />
            ))}
          </Card>
          <Text variant="caption" align="center">
            The others will see your name, but not your email.
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  features: { gap: 16 },
});
