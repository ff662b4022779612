import { useNavigation } from '@react-navigation/native';
import { listOpenWarnings, summarizeWarnings } from '../../../functions/domain/warningText.js';
import { getTripWarnings } from '../../stores/tripViews.js';
import { RefusedEdits } from '../app/RefusedEdits.js';
import { Banner } from '../base/Banner.js';

/** The trip's refused edits, and a banner for its unresolved warnings. */
export function TripNotices({ view }) {
  const navigation = useNavigation();
  const openWarnings = listOpenWarnings(getTripWarnings(view));
  return (
    <>
      <RefusedEdits mutations={view.mutations} />
      {openWarnings.length > 0 && (
        <Banner
          text={summarizeWarnings(openWarnings)}
          onPress={() => navigation.navigate('Warnings', { tripId: view.trip.id })}
        />
      )}
    </>
  );
}
