import { createContext, useContext } from 'react';

export const OpenTripContext = createContext(null);

/** The view (see stores/tripViews.js) of the trip in the route's `tripId` parameter. */
export function useOpenTrip() {
  return useContext(OpenTripContext);
}
