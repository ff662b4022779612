import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  isOutdated,
  selectNewerEntries,
  sortEmbassies,
} from '../../../functions/domain/emergency.js';
import { getHotline, listBundledEmbassies } from '../../data/embassies.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActions, useProfile } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { getCountryFlag, getCountryName, getCountryNameInSentence } from '../../utils/countries.js';
import { Button } from '../base/Button.js';
import { Row, SectionLabel } from '../base/Layout.js';
import { ListRow } from '../base/ListRow.js';
import { CountrySheet } from './CountrySheet.js';
import { EmbassyCard } from './EmbassyCard.js';
import { useCorrections } from './useCorrections.js';

const INITIAL_EMBASSY_COUNT = 3;

function EmbassyList({ countryIso2, nationality, today }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const corrections = useCorrections(countryIso2, nationality);
  const embassies = useMemo(
    () =>
      sortEmbassies(
        selectNewerEntries(listBundledEmbassies(countryIso2, nationality), corrections),
      ),
    [countryIso2, nationality, corrections],
  );
  const shownEmbassies = isExpanded ? embassies : embassies.slice(0, INITIAL_EMBASSY_COUNT);
  const hasCurrentPhone = embassies.some((embassy) => embassy.phone && !isOutdated(embassy, today));
  const hotline = getHotline(nationality);
  const hotlineCard = hotline && (
    <EmbassyCard
      embassy={hotline}
      description={`Your foreign ministry’s hotline${hotline.isAlwaysOpen ? ', open 24 hours' : ''}`}
      today={today}
    />
  );

  return (
    <>
      {embassies.length === 0 && (
        <ListRow
          icon="business"
          iconColor={colors.secondaryText}
          title="No embassy listed here"
          subtitle={`We know of no office of ${getCountryNameInSentence(nationality)} in ${getCountryNameInSentence(countryIso2)}. Your foreign ministry can tell you which one to contact.`}
        />
      )}
      {!hasCurrentPhone && hotlineCard}
      {shownEmbassies.map((embassy, index) => (
        <EmbassyCard key={index} embassy={embassy} today={today} />
      ))}
      {shownEmbassies.length < embassies.length && (
        <Button
          isCompact
          variant="secondary"
          icon="chevron-down"
          title={`Show all ${embassies.length} offices`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasCurrentPhone && hotlineCard}
    </>
  );
}

/** The offices that serve the user's nationality in a country. It asks for the nationality if unset. */
export function EmbassySection({ countryIso2, today }) {
  const { nationality } = useProfile();
  const { updateProfile } = useActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [saveNationality] = useAsyncAction((code) => updateProfile({ nationality: code }));
  const nationalityName = getCountryName(nationality);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      <Row isSpread gap={0} style={nationalityName && styles.header}>
        <SectionLabel style={[styles.label, nationalityName && styles.centeredLabel]}>
          Your embassy
        </SectionLabel>
        {nationalityName && (
          <Button
            isCompact
            variant="text"
            title={`${getCountryFlag(nationality)} ${nationalityName}`}
            label={`Nationality: ${nationalityName}. Change nationality`}
            onPress={openSheet}
            style={styles.nationality}
          />
        )}
      </Row>
      {!nationalityName && (
        <ListRow
          icon="flag"
          title="Add your nationality"
          subtitle="To see your embassy here. Other travelers never see it."
          onPress={openSheet}
        />
      )}
      {nationality === countryIso2 && (
        <ListRow
          icon="home"
          title="This is your home country"
          subtitle="Your embassy shows here when you’re abroad."
        />
      )}
      {nationalityName && nationality !== countryIso2 && (
        <EmbassyList
          key={countryIso2 + nationality}
          countryIso2={countryIso2}
          nationality={nationality}
          today={today}
        />
      )}
      <CountrySheet
        isOpen={isSheetOpen}
        title="Your nationality"
        selectedValue={nationality}
        onSelect={saveNationality}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -10, marginRight: -10 },
  label: { flexShrink: 0 },
  centeredLabel: { marginTop: 0 },
  nationality: { flexShrink: 1 },
});
