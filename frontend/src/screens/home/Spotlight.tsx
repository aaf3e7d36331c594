import { hasEnded, shortDate } from '@nightlife/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TextButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { Awaiting } from '@/components/States';
import { SectionTitle, Text } from '@/components/Text';
import { useCityId } from '@/hooks/useCities';
import { useNow } from '@/hooks/useNow';
import { useSpotlight } from '@/hooks/useParties';
import { useHonestReading } from '@/hooks/useRooms';
import { colors, COLUMN_WIDTH, space } from '@/theme';

import { PartyHero, RoomHero, SPOTLIGHT_HEIGHT } from './SpotlightCards';

/** How much of the next card shows, to invite a swipe. */
const PEEK = 36;

export function Spotlight(): ReactElement {
  const navigation = useNavigation();
  const cityId = useCityId();
  const now = useNow();
  const spotlight = useSpotlight();
  const honest = useHonestReading(spotlight.dataUpdatedAt);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.side - PEEK;

  const { night, isTonight = true } = spotlight.data ?? {};
  const items = spotlight.data?.items.filter(
    (item) => item.type === 'room' || !hasEnded(item.party, now),
  );

  return (
    <View>
      <Row style={styles.heading}>
        <SectionTitle>
          {night && !isTonight ? `Nothing tonight · ${shortDate(night)}` : 'Tonight for you'}
        </SectionTitle>
        <TextButton
          label="See all"
          onPress={() => navigation.navigate('Tabs', { screen: 'Scene' })}
        />
      </Row>
      {!items && <Awaiting query={spotlight} height={SPOTLIGHT_HEIGHT} />}
      {items?.length === 0 && <Text color={colors.muted}>Nothing is listed in this city yet.</Text>}
      {items && (
        <Animated.ScrollView
          key={cityId}
          entering={FadeIn}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={width + space.md}
          decelerationRate="fast"
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {items.map((item) => {
            if (item.type === 'party')
              return (
                <PartyHero
                  key={item.party.id}
                  party={item.party}
                  reason={item.reason}
                  width={width}
                />
              );
            // A reason such as "Live now" is as stale as the reading that it came with.
            const room = honest(item.room);
            return (
              <RoomHero
                key={room.id}
                room={room}
                reason={room === item.room ? item.reason : 'Tonight'}
                width={width}
              />
            );
          })}
        </Animated.ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginTop: -space.sm },
  carousel: { marginHorizontal: -space.side },
  cards: { paddingHorizontal: space.side, gap: space.md },
});
