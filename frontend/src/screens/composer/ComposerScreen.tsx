import { isClipTooLong, LIMITS, POSTING_CLOSED_MESSAGE, visibleLength } from '@nightlife/core';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Page, TabScreen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { Fault, SectionTitle, Text } from '@/components/Text';
import type { PickedMedia } from '@/device/pickedMedia';
import { pickMedia } from '@/device/picker';
import { useCurrentCity } from '@/hooks/useCities';
import { useIsOffline } from '@/hooks/useServer';
import { useSharePost } from '@/hooks/useSharePost';
import { showToast } from '@/store/toast';
import { colors, space } from '@/theme';

import { useRoomAround } from './useRoomAround';

const SOURCES = [
  ['camera-photo', 'Photo'],
  ['camera-video', 'Video'],
  ['gallery', 'Gallery'],
] as const;

function Composer(): ReactElement {
  const navigation = useNavigation();
  const offline = useIsOffline();
  const around = useRoomAround();
  const { share, progress } = useSharePost();
  const [caption, setCaption] = useState('');
  const [media, setMedia] = useState<PickedMedia | null>(null);
  const [mediaFault, setMediaFault] = useState<string>();
  const [isHidden, setHidden] = useState(false);

  const live = typeof around === 'string' || isHidden ? null : around;
  const excess = visibleLength(caption.trim()) - LIMITS.caption;
  const destination = live ? `Live at ${live.room.name}` : 'Posting to discover';

  async function pick(source: (typeof SOURCES)[number][0]): Promise<void> {
    const picked = await pickMedia(source);
    setMediaFault(undefined);
    if (picked === 'cancelled') return;
    if (picked === 'denied')
      return setMediaFault('That is not allowed on this device. Try another source, or post text.');
    if (isClipTooLong(picked.durationS ?? 0)) {
      return setMediaFault(
        `Trim this clip to ${LIMITS.videoSeconds} seconds in your gallery, then pick it again.`,
      );
    }
    setMedia(picked);
  }

  function onShared(): void {
    setCaption('');
    setMedia(null);
    showToast('Posted');
    navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <Page>
      <SectionTitle>Post from the floor</SectionTitle>
      <Row wrap>
        {SOURCES.map(([source, label]) => (
          <Chip
            key={source}
            label={label}
            onPress={() => pick(source).catch((error: Error) => setMediaFault(error.message))}
          />
        ))}
      </Row>
      <Fault message={mediaFault} />
      {media && (
        <Card>
          {media.kind === 'photo' ? (
            <Image source={media.uri} accessibilityLabel="Your photo" style={styles.preview} />
          ) : (
            <Text centered style={styles.clip}>
              Your clip is attached.
            </Text>
          )}
          <TextButton label="Remove" onPress={() => setMedia(null)} />
        </Card>
      )}
      <Field
        label="Caption"
        multiline
        placeholder="What's it like in there?"
        value={caption}
        onChangeText={setCaption}
        fault={excess > 0 ? `Use at most ${LIMITS.caption} characters.` : undefined}
        style={styles.caption}
      />
      <Text variant="detail" color={colors.muted}>
        {typeof around === 'string'
          ? around
          : 'A live post shows your room and the time for four hours.'}
      </Text>
      {typeof around !== 'string' && (
        <Row>
          <Chip
            label="Don't show where I am"
            chosen={isHidden}
            onPress={() => setHidden(!isHidden)}
          />
        </Row>
      )}
      <Fault message={share.error?.message} />
      <Button
        label={
          share.isPending ? `Sending ${Math.round(progress * 100)}%` : `Share · ${destination}`
        }
        busy={share.isPending}
        disabled={offline || excess > 0 || (!media && !caption.trim())}
        onPress={() =>
          share.mutate(
            { caption, media, liveAt: live && { roomId: live.room.id, fix: live.fix } },
            { onSuccess: onShared },
          )
        }
      />
    </Page>
  );
}

export function ComposerScreen(): ReactElement {
  const city = useCurrentCity();
  return (
    <TabScreen>
      {city?.postingOpen === false ? (
        <EmptyState
          icon="camera-outline"
          title={POSTING_CLOSED_MESSAGE}
          message={`Until then you can find parties and set reminders in ${city.name}.`}
        >
          <Button label="Share" disabled />
        </EmptyState>
      ) : (
        <Composer />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 4 / 3 },
  clip: { paddingTop: space.lg },
  caption: { minHeight: 120, textAlignVertical: 'top' },
});
