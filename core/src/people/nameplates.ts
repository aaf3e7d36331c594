export interface NameplateRule {
  minNights?: number;
  /** Counts only the nights out in this city. */
  cityId?: string;
  minCities?: number;
}

export function meetsNameplateRule(
  { minNights = 1, minCities = 1, cityId }: NameplateRule,
  nightsOut: readonly { cityId: string }[],
): boolean {
  const counted = nightsOut.filter((night) => cityId === undefined || night.cityId === cityId);
  const cities = new Set(counted.map((night) => night.cityId));
  return counted.length >= minNights && cities.size >= minCities;
}
