import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/Button';
import { Text } from '@/components/Text';
import type { PagedList } from '@/hooks/usePagedList';
import { colors, space } from '@/theme';

function content(feed: PagedList<unknown>): ReactElement {
  if (!feed.hasNextPage)
    return (
      <Text variant="detail" color={colors.muted} centered>
        That is everything for now
      </Text>
    );
  if (feed.isError)
    return <TextButton label="More didn't load. Try again" onPress={() => feed.fetchNextPage()} />;
  return <ActivityIndicator color={colors.muted} />;
}

export function LaneEnd({ feed }: { feed: PagedList<unknown> }): ReactElement {
  return <View style={styles.end}>{content(feed)}</View>;
}

const styles = StyleSheet.create({ end: { padding: space.xl } });
