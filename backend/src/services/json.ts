/** JSON that is already written, for answers too hot to serialise on each request. */
export type Json = string | Buffer;

export const pageJson = (items: string[], nextCursor: string | null = null): string =>
  `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
