import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page, Screen, Wordmark } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, space } from '@/theme';

export function Step({
  eyebrow,
  title,
  lead,
  children,
}: {
  eyebrow: string;
  title: string;
  lead: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <Page>
        <Wordmark />
        <View style={styles.words}>
          <Text variant="label" color={colors.gold}>
            {eyebrow}
          </Text>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color={colors.muted}>{lead}</Text>
        </View>
        {children}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, marginTop: space.xxl * 2, marginBottom: space.sm },
});
