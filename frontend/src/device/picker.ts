import { isClipTooLong, LIMITS, SECOND } from '@nightlife/core';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { MediaSource, PickedMedia } from './pickedMedia';

const MEDIA_TYPES: Record<MediaSource, ImagePicker.MediaType[]> = {
  'camera-photo': ['images'],
  'camera-video': ['videos'],
  gallery: ['images', 'videos'],
  'gallery-photo': ['images'],
};

const OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 0.85,
  videoMaxDuration: LIMITS.videoSeconds,
  // Without a preset iOS may hand back the untrimmed original.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
};

const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : SECOND;

function mediaOf({ assets }: ImagePicker.ImagePickerResult): PickedMedia | 'cancelled' {
  const asset = assets?.[0];
  if (!asset) return 'cancelled';

  const { uri, duration, file, mimeType } = asset;
  const kind = asset.type === 'video' ? 'video' : 'photo';
  const type = mimeType ?? (kind === 'video' ? 'video/mp4' : 'image/jpeg');
  return {
    kind,
    uri,
    durationS: duration && Number.isFinite(duration) ? duration / DURATION_UNITS_PER_SECOND : null,
    // React Native's FormData streams a file from this description of it.
    formPart: file ?? ({ uri, name: kind, type } as unknown as Blob),
  };
}

export async function pickMedia(
  source: MediaSource,
): Promise<PickedMedia | 'cancelled' | 'denied'> {
  const options = { ...OPTIONS, mediaTypes: MEDIA_TYPES[source] };
  if (source === 'camera-photo' || source === 'camera-video') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? mediaOf(await ImagePicker.launchCameraAsync(options)) : 'denied';
  }

  const media = mediaOf(await ImagePicker.launchImageLibraryAsync(options));
  if (Platform.OS !== 'ios' || media === 'cancelled' || !isClipTooLong(media.durationS ?? 0)) {
    return media;
  }
  // The editor that trims clips also crops photos square, so it opens only for a long clip.
  return mediaOf(
    await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      mediaTypes: ['videos'],
      allowsEditing: true,
    }),
  );
}
