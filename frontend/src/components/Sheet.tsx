import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/theme';

import { SectionTitle } from './Text';

export type SheetHandle = BottomSheetModal;

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />
);

export function Sheet({
  ref,
  title,
  children,
}: {
  ref: Ref<SheetHandle>;
  title: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetModal
      ref={ref}
      accessible={false}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + space.xl }}
      >
        <SectionTitle>{title}</SectionTitle>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.raised },
  handle: { backgroundColor: colors.muted },
  content: { padding: space.side, gap: space.md },
});
