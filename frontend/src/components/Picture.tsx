import { pictureUrl } from '@nightlife/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { API_URL } from '@/device/apiUrl';
import { useAccent } from '@/hooks/useCities';
import { colors, COLUMN_WIDTH, tint } from '@/theme';

interface Props {
  url: string | null;
  thumbhash?: string | null;
  /** The widest that it is drawn, in points. */
  width?: number;
  alt?: string;
}

/** Fills its parent. Without a URL it is the city's gradient. */
export function Picture({
  url,
  thumbhash,
  width = COLUMN_WIDTH - 80,
  alt = '',
}: Props): ReactElement {
  const accent = useAccent();
  if (!url)
    return <LinearGradient colors={[accent, colors.raised]} style={StyleSheet.absoluteFill} />;
  return (
    <Image
      source={API_URL + pictureUrl(url, PixelRatio.getPixelSizeForLayoutSize(width))}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit="cover"
      recyclingKey={url}
      transition={150}
      accessibilityLabel={alt}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Darkens a picture from below, under its words. */
export function Shade(): ReactElement {
  return (
    <LinearGradient
      colors={[tint(colors.ground, 0), tint(colors.ground, 0.78), colors.ground]}
      locations={[0.3, 0.66, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
