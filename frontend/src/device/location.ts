import { type Fix, SECOND } from '@nightlife/core';
import * as Location from 'expo-location';

const FIX_TIMEOUT = 10 * SECOND;
/** The default accuracy is wider than a room's fence, and a browser's default fix may be stale. */
const FRESH_AND_CLOSE = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export async function locate(): Promise<Fix | 'denied' | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';

    const position = await Promise.race([
      Location.getCurrentPositionAsync(FRESH_AND_CLOSE),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT))),
    ]);
    if (!position || position.coords.accuracy === null) return 'unavailable';

    const { latitude, longitude, accuracy } = position.coords;
    return { lat: latitude, lng: longitude, accuracyM: accuracy, mocked: position.mocked };
  } catch {
    // Location services are off, or no provider has a fix.
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
