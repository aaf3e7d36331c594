export interface Point {
  lat: number;
  lng: number;
}

export interface Fix extends Point {
  accuracyM: number;
  mocked?: boolean;
}

export interface Fence extends Point {
  geofenceM: number;
}

export const DEFAULT_GEOFENCE_M = 75;
export const WORST_USABLE_ACCURACY_M = 150;

const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Why a fix places nobody inside any room, in words for its owner; null for a good one. */
export function fixFault(fix: Fix): string | null {
  if (fix.mocked) return 'Your location is simulated, so it cannot place you in a room.';
  if (fix.accuracyM > WORST_USABLE_ACCURACY_M) {
    return `Your location is only accurate to ${Math.ceil(fix.accuracyM)} m, too rough to place you in a room.`;
  }
  return null;
}

/** The rooms whose fences hold the fix, nearest first. */
export function roomsHolding<T extends Fence>(fix: Fix, rooms: readonly T[]): T[] {
  if (fixFault(fix)) return [];
  return rooms
    .filter((room) => distanceM(fix, room) <= room.geofenceM)
    .sort((a, b) => distanceM(fix, a) - distanceM(fix, b));
}
