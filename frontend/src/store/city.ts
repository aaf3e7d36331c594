import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useCityStore = create<{ currentCity: string }>()(
  persist(() => ({ currentCity: 'nyc' }), {
    name: 'city',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setCurrentCity(currentCity: string): void {
  useCityStore.setState({ currentCity });
}
