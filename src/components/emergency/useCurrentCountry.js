import { useFocusEffect } from '@react-navigation/native';
import * as Location from 'expo-location';
import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { findCountryAt } from '../../data/boundaries.js';
import { useAdapters } from '../../hooks/useApp.js';
import { useUser } from '../../hooks/useUser.js';

const LOCATION_TIMEOUT_MS = 6000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

/** The position stays inside this function. Resolves to null if it is in no country. */
async function findCurrentCountry() {
  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      // Below High, Android leaves GPS off and so finds nothing without a network.
      accuracy: Platform.select({
        android: Location.Accuracy.High,
        default: Location.Accuracy.Balanced,
      }),
      mayShowUserSettingsDialog: false,
    }));
  return findCountryAt(position.coords);
}

/**
 * Locates the user each time the screen is shown. `status` is "locating", "located", "chosen",
 * "denied" or "unavailable". Until a country is located or chosen, `countryIso2` is the one last
 * shown, or null.
 */
export function useCurrentCountry() {
  const { device } = useAdapters();
  const { countryIso2, setCountry } = useStore(useUser().emergency);
  const [status, setStatus] = useState('locating');
  const attemptIdRef = useRef(0);

  const cancelAttempt = useLatestCallback(() => {
    attemptIdRef.current += 1;
  });

  /** A position that arrives after the timeout still counts, unless the user has chosen by then. */
  async function runAttempt(getPermission) {
    cancelAttempt();
    const attemptId = attemptIdRef.current;
    function reportResult(nextStatus, foundCountry) {
      if (attemptId !== attemptIdRef.current) return;
      if (foundCountry) setCountry(foundCountry);
      setStatus(nextStatus);
    }

    let timer;
    try {
      if (!(await getPermission()).granted) return reportResult('denied');
      timer = setTimeout(() => reportResult('unavailable'), LOCATION_TIMEOUT_MS);
      const foundCountry = await findCurrentCountry();
      return reportResult(foundCountry ? 'located' : 'unavailable', foundCountry);
    } catch {
      return reportResult('unavailable');
    } finally {
      clearTimeout(timer);
    }
  }

  const locateCountry = useLatestCallback(() => {
    setStatus('locating');
    runAttempt(Location.requestForegroundPermissionsAsync);
  });

  // It never prompts, since closing the prompt itself returns the app to the foreground.
  const handleForeground = useLatestCallback(() => {
    if (status !== 'chosen' && status !== 'locating')
      runAttempt(Location.getForegroundPermissionsAsync);
  });

  useFocusEffect(
    useCallback(() => {
      locateCountry();
      const unsubscribe = device.subscribeToForeground(handleForeground);
      return () => {
        unsubscribe();
        cancelAttempt();
      };
    }, [device, locateCountry, handleForeground, cancelAttempt]),
  );

  function chooseCountry(chosenCountry) {
    cancelAttempt();
    setCountry(chosenCountry);
    setStatus('chosen');
  }

  return { countryIso2, status, locateCountry, chooseCountry };
}
