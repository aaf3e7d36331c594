import type { QueuedChoice } from '@nightlife/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that the server has not heard, oldest first. Kept apart from the cache, which may be dropped. */
export const useInterestQueue = create<{ choices: QueuedChoice[] }>()(
  persist(() => ({ choices: [] as QueuedChoice[] }), {
    name: 'interest-queue',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function enqueue(choice: QueuedChoice): void {
  useInterestQueue.setState(({ choices }) => ({ choices: [...choices, choice] }));
}

export function dequeue(choice: QueuedChoice): void {
  useInterestQueue.setState(({ choices }) => ({
    choices: choices.filter((other) => other !== choice),
  }));
}
