import type { Party } from '@nightlife/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Picture, Shade } from '@/components/Picture';
import { Row } from '@/components/Row';
import { OfflineBanner } from '@/components/Screen';
import { Awaiting, EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { API_URL } from '@/device/apiUrl';
import { shareLink } from '@/device/share';
import { useParty } from '@/hooks/useParties';
import { useHealth } from '@/hooks/useServer';
import { showFailure, showToast } from '@/store/toast';
import { colors, space } from '@/theme';

import { PartyActions } from './PartyActions';
import { PartyFacts } from './PartyFacts';

const FLYER_HEIGHT = 360;

export function PartyScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const query = useParty(route.params.id);
  const publicUrl = useHealth()?.publicUrl ?? API_URL;
  const isGone = query.error?.isFinal;
  const party = isGone ? undefined : query.data;

  async function send({ id, title }: Party): Promise<void> {
    if ((await shareLink(title, `${publicUrl}/party/${id}`)) === 'copied') showToast('Link copied');
  }

  return (
    <View style={styles.screen}>
      {party ? (
        <>
          <ScrollView>
            <View style={styles.hero}>
              <Picture url={party.flyerUrl} thumbhash={party.flyerThumbhash} alt="Flyer" />
              <Shade />
              <Text variant="label" color={colors.gold}>
                {party.crew.name}
              </Text>
              <Text role="heading" variant="display">
                {party.title}
              </Text>
            </View>
            <PartyFacts party={party} />
          </ScrollView>
          <OfflineBanner />
          <PartyActions party={party} />
        </>
      ) : (
        <View style={styles.absent}>
          {isGone ? (
            <EmptyState
              icon="calendar-outline"
              title="This party is no longer listed"
              message="Go back to see what else is on."
            />
          ) : (
            <Awaiting query={query} height={FLYER_HEIGHT} />
          )}
        </View>
      )}
      <Row style={[styles.bar, { top: insets.top + space.lg }]}>
        <IconButton round icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        {party && (
          <IconButton
            round
            icon="paper-plane-outline"
            label="Send"
            onPress={() => send(party).catch(showFailure)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  hero: {
    minHeight: FLYER_HEIGHT,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.side,
    paddingBottom: space.sm,
  },
  absent: { flex: 1, justifyContent: 'center', padding: space.side },
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
