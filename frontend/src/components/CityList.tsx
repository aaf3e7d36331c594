import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tapHaptic } from '@/device/haptics';
import { useCities } from '@/hooks/useCities';
import { colors, radius, space, tint } from '@/theme';

import { Icon } from './Icon';
import { Fill } from './Row';
import { Awaiting } from './States';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CityList({
  chosenId,
  onChoose,
}: {
  chosenId?: string | null;
  onChoose(cityId: string): void;
}): ReactElement {
  const cities = useCities();
  if (!cities.data) return <Awaiting query={cities} height={300} />;
  return (
    <View style={styles.list}>
      {cities.data.map(({ id, name, colour }) => (
        <Touchable
          key={id}
          active={id === chosenId}
          onPress={() => {
            tapHaptic();
            onChoose(id);
          }}
          style={[
            styles.city,
            id === chosenId && { borderColor: colour, backgroundColor: tint(colour, 0.14) },
          ]}
        >
          <Icon name="location" color={colour} />
          <Fill>
            <Text variant="strong">{name}</Text>
          </Fill>
          {id === chosenId && <Icon name="checkmark" color={colour} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  city: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
