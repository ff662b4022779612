import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../functions/domain/bookingText.js';
import { formatCount } from '../../../functions/domain/text.js';
import { colors, radii } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { ListRow } from '../base/ListRow.js';
import { Barcode } from './Barcode.js';
import { getPassName, listPasses } from './passes.js';

/** A thumbnail of the booking's barcode that opens the full pass. Nothing if it has no barcode. */
export function BoardingPassCard({ view, booking }) {
  const navigation = useNavigation();
  const passes = listPasses(view, booking);
  if (passes.length === 0) return null;

  const holder =
    passes.length > 1 ? formatCount(passes.length, 'traveler') : passes[0].travelerName;
  return (
    <ListRow
      label={`Open ${getPassName(booking).toLowerCase()}`}
      title={getPassName(booking)}
      subtitle={joinFacts(holder, 'Works offline')}
      leading={
        <View style={styles.thumbnail}>
          <Barcode barcode={passes[0].barcode} maxWidth={60} />
        </View>
      }
      trailing={<Icon name="expand" color={colors.accent} />}
      onPress={() =>
        navigation.navigate('BoardingPass', { tripId: view.trip.id, bookingId: booking.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 76,
    height: 76,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
});
