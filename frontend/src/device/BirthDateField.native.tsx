import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { colors, radius, space, type } from '@/theme';

import { type BirthDateFieldProps, joinDate } from './birthDate';

const LABEL = 'Date of birth';
const EARLIEST = new Date(1900, 0, 1);
const WHEEL_START = '2000-01-01';

export function BirthDateField({ value, onChange }: BirthDateFieldProps): ReactElement {
  const [today] = useState(() => new Date());
  const [isOpen, setOpen] = useState(false);
  // Local noon, read back in local parts, is the same date in every zone.
  const date = new Date(`${value || WHEEL_START}T12:00:00`);

  const wheel = (
    <DateTimePicker
      accessibilityLabel={LABEL}
      mode="date"
      display="spinner"
      themeVariant="dark"
      value={date}
      minimumDate={EARLIEST}
      maximumDate={today}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, picked) => {
        setOpen(false);
        onChange(joinDate(picked.getFullYear(), picked.getMonth() + 1, picked.getDate()));
      }}
    />
  );
  if (Platform.OS === 'ios') return wheel;

  // Android's wheel is a dialog, open for as long as it is mounted.
  const words = value ? date.toLocaleDateString('en-US', { dateStyle: 'long' }) : 'Choose a date';
  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={LABEL}
        accessibilityValue={{ text: words }}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text style={[type.heading, { color: value ? colors.text : colors.muted }]}>{words}</Text>
      </Pressable>
      {isOpen && wheel}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 56,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: 0.7 },
});
