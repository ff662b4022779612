import { useFocusEffect } from '@react-navigation/native';
import * as Brightness from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Sets full brightness and resolves to the function that undoes it. */
async function maximizeBrightness() {
  if (!(await Brightness.isAvailableAsync())) return undefined;
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  // Android overrides the window's brightness until told to follow the system again.
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(previousBrightness);
}

/** Keeps the display awake and at full brightness while the screen is shown. */
export function useScannerDisplay() {
  useKeepAwake();
  useFocusEffect(
    useCallback(() => {
      const pendingRestore = maximizeBrightness();
      return () => pendingRestore.then((restoreBrightness) => restoreBrightness?.());
    }, []),
  );
}
