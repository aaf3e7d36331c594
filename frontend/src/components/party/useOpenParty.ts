import type { Party } from '@nightlife/core';
import { useNavigation } from '@react-navigation/native';

import { rememberParty } from '@/hooks/useParties';

export function useOpenParty(party: Party): () => void {
  const navigation = useNavigation();
  return () => {
    rememberParty(party);
    navigation.navigate('Party', { id: party.id });
  };
}
