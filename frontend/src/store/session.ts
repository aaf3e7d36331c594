import { create } from 'zustand';

/** The token's lasting copy is in `device/tokenStorage`. */
export const useSession = create<{ token: string | null }>(() => ({ token: null }));
