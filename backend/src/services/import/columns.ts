/** The headers that each field goes by, in lower case and without spaces or punctuation. */
const HEADERS = {
  name: ['name'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  hours: ['hours', 'openinghours'],
  cardsAt: ['cardsat', 'minage'],
  address: ['address', 'addrfull'],
  houseNumber: ['addrhousenumber'],
  street: ['addrstreet'],
  town: ['addrcity'],
  state: ['addrstate'],
  postcode: ['addrpostcode'],
  osmType: ['type', 'osmtype'],
  osmId: ['id', 'osmid'],
} as const;

export type Field = keyof typeof HEADERS;

/** Where in a row each field stands. */
export type Columns = Map<Field, number>;

const FIELD_BY_HEADER = new Map<string, Field>(
  Object.entries(HEADERS).flatMap(([field, headers]) =>
    headers.map((header) => [header, field as Field] as const),
  ),
);

export function columnsOf(cells: string[]): Columns {
  const columns: Columns = new Map();
  cells.forEach((cell, index) => {
    const field = FIELD_BY_HEADER.get(cell.toLowerCase().replace(/[^a-z0-9]/g, ''));
    if (field && !columns.has(field)) columns.set(field, index);
  });
  return columns;
}
