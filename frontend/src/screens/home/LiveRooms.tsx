import { LEVEL_NAMES } from '@nightlife/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { useCityId } from '@/hooks/useCities';
import { useRooms } from '@/hooks/useRooms';
import { levelColors, space } from '@/theme';

export function LiveRooms({
  chosenId,
  onChoose,
}: {
  chosenId: string | undefined;
  onChoose(roomId?: string): void;
}): ReactElement {
  const live = useRooms(useCityId())
    .rooms.flatMap(({ id, name, status, level }) =>
      status === 'live' && level !== null ? { id, name, level } : [],
    )
    .sort((a, b) => b.level - a.level);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All rooms" chosen={!chosenId} onPress={() => onChoose()} />
      {live.map(({ id, name, level }) => (
        <Chip
          key={id}
          label={`${name} · ${LEVEL_NAMES[level]}`}
          dot={levelColors[level]}
          chosen={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.side },
  chips: { paddingHorizontal: space.side, gap: space.sm },
});
