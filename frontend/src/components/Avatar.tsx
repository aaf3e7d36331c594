import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, levelColors, radius } from '@/theme';

import { Picture } from './Picture';
import { Text } from './Text';

export function Avatar({
  name,
  url,
  size = 40,
}: {
  name: string;
  url: string | null;
  size?: number;
}): ReactElement {
  const [initial = ''] = name;
  const backgroundColor = levelColors[(initial.codePointAt(0) ?? 0) % levelColors.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {url ? (
        <Picture url={url} width={size} />
      ) : (
        <Text
          variant={size > 48 ? 'title' : 'strong'}
          color={colors.ground}
          allowFontScaling={false}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
