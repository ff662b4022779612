import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { FadeIn } from '../components/base/FadeIn.js';
import { IconButton } from '../components/base/IconButton.js';
import { Column } from '../components/base/Layout.js';
import { Skeleton } from '../components/base/Skeleton.js';
import { CountryCard } from '../components/emergency/CountryCard.js';
import { CountryList, CountrySheet } from '../components/emergency/CountrySheet.js';
import { EmbassySection } from '../components/emergency/EmbassySection.js';
import { EmergencyNumbers } from '../components/emergency/EmergencyNumbers.js';
import { LocationNotice } from '../components/emergency/LocationNotice.js';
import { useCurrentCountry } from '../components/emergency/useCurrentCountry.js';
import { useNow } from '../hooks/useNow.js';
import { spacing } from '../styles/tokens.js';
import { getDeviceDate } from '../utils/clock.js';

/** Both a trip's tab and a route of its own, so it needs no open trip. */
export function EmergencyScreen({ navigation }) {
  const { countryIso2, status, locateCountry, chooseCountry } = useCurrentCountry();
  const today = getDeviceDate(useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLocationFailed = status === 'denied' || status === 'unavailable';
  const renderNotice = (detail) => (
    <LocationNotice status={status} detail={detail} onRetry={locateCountry} />
  );

  return (
    <Screen
      title="Emergency"
      actions={
        status === 'chosen' && (
          <IconButton icon="navigate-outline" label="Use my location" onPress={locateCountry} />
        )
      }
    >
      {!countryIso2 && hasLocationFailed ? (
        <Column isFlexible style={styles.picker}>
          {renderNotice('Choose your country below.')}
          <CountryList onSelect={chooseCountry} />
        </Column>
      ) : (
        <FadeIn key={countryIso2}>
          <ScrollBody>
            {hasLocationFailed && renderNotice('Check that this is the country you’re in.')}
            <CountryCard
              countryIso2={countryIso2}
              status={status}
              onPress={() => setIsSheetOpen(true)}
            />
            {countryIso2 ? (
              <>
                <EmergencyNumbers countryIso2={countryIso2} today={today} />
                <EmbassySection countryIso2={countryIso2} today={today} />
                <Button
                  isCompact
                  variant="text"
                  title="Data credits"
                  onPress={() => navigation.navigate('DataCredits')}
                />
              </>
            ) : (
              <Skeleton cardHeights={[114, 104, 150]} />
            )}
          </ScrollBody>
        </FadeIn>
      )}
      <CountrySheet
        isOpen={isSheetOpen}
        title="Which country are you in?"
        selectedValue={countryIso2}
        onSelect={chooseCountry}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.screen, paddingTop: 4 },
});
