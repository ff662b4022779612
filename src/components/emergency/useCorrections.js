import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useUser } from '../../hooks/useUser.js';
import { getCorrectionKey } from '../../stores/emergencyStore.js';

/**
 * The published corrections to a country's numbers or, with `nationality`, to its embassies, or
 * undefined. They come from the cache, and from the server while the screen is shown.
 */
export function useCorrections(countryIso2, nationality) {
  const { correctionsByKey, watchCorrections } = useStore(useUser().emergency);
  useFocusEffect(
    useCallback(
      () => watchCorrections(countryIso2, nationality),
      [watchCorrections, countryIso2, nationality],
    ),
  );
  return correctionsByKey[getCorrectionKey(countryIso2, nationality)];
}
