import { StyleSheet } from 'react-native';
import {
  EMERGENCY_SERVICES,
  hasEmergencyNumber,
  selectNewerEntries,
} from '../../../functions/domain/emergency.js';
import { listBundledEmergencyInfo } from '../../data/emergencyNumbers.js';
import { colors } from '../../styles/tokens.js';
import { getCountryNameInSentence } from '../../utils/countries.js';
import { Banner } from '../base/Banner.js';
import { Row } from '../base/Layout.js';
import { ListRow } from '../base/ListRow.js';
import { Text } from '../base/Text.js';
import { GeneralNumberCard, ServiceRow, ServiceTile } from './NumberCards.js';
import { SourceNote } from './SourceNote.js';
import { useCorrections } from './useCorrections.js';

export function EmergencyNumbers({ countryIso2, today }) {
  const corrections = useCorrections(countryIso2);
  const [info] = selectNewerEntries(listBundledEmergencyInfo(countryIso2), corrections);
  const countryName = getCountryNameInSentence(countryIso2);

  if (!hasEmergencyNumber(info)) {
    return (
      <ListRow
        icon="alert-circle"
        iconColor={colors.warning}
        title="No verified emergency number"
        subtitle={`We know of no number that reliably reaches help in ${countryName}. Ask your hotel or host for the local police and hospital.`}
      />
    );
  }

  const renderServices = (ServiceCard) =>
    EMERGENCY_SERVICES.map((service) => (
      <ServiceCard key={service} service={service} number={info[service]} />
    ));

  return (
    <>
      {info.general ? (
        <>
          <GeneralNumberCard number={info.general} />
          <Row gap={10} style={styles.tiles}>
            {renderServices(ServiceTile)}
          </Row>
        </>
      ) : (
        <>
          {renderServices(ServiceRow)}
          <Text variant="caption" style={styles.note}>
            No general number. Call the service you need.
          </Text>
        </>
      )}
      {info.hasLimitedCoverage && (
        <Banner
          text="Calls may not get through"
          detail="Travel advice says these numbers are unreliable or don’t work everywhere. Ask locally for a direct one."
        />
      )}
      <SourceNote entry={info} today={today} style={styles.note} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  note: { marginHorizontal: 4 },
});
