import { create } from 'zustand';

/** Offline means that the server cannot be reached, whatever the reason. */
export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));
