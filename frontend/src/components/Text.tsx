import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, type } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  centered,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      style={[type[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color={colors.gold}>
      {children}
    </Text>
  );
}

export function Fault({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text role="alert" variant="detail" color={colors.live}>
      {message}
    </Text>
  ) : null;
}
