import emergencyInfos from './emergency-numbers.json' with { type: 'json' };

/** The country's bundled EmergencyInfo in an array, which is empty if it has none. */
export function listBundledEmergencyInfo(countryIso2) {
  return emergencyInfos.filter((info) => info.countryIso2 === countryIso2);
}
