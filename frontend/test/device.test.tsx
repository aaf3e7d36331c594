import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Platform, Share } from 'react-native';

import { BirthDateField } from '@/device/BirthDateField';
import { locate } from '@/device/location';
import { pickMedia } from '@/device/picker';
import { shareLink } from '@/device/share';
import { tokenStorage } from '@/device/tokenStorage';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  VideoExportPreset: { H264_1280x720: 6 },
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const stub = (call: unknown) => call as jest.Mock;

afterEach(() => jest.useRealTimers());

test('the token is kept until sign-out, and not across a reinstall', async () => {
  await tokenStorage.write('first');
  expect(await tokenStorage.read()).toBe('first');
  await tokenStorage.write(null);
  expect(await tokenStorage.read()).toBeNull();

  await tokenStorage.write('second');
  await AsyncStorage.clear();
  expect(await tokenStorage.read()).toBeNull();
});

describe('picking media', () => {
  const clip = (duration: number) => ({
    assets: [{ type: 'video', uri: 'file:///clip', duration }],
  });

  test('a clip has its length in seconds, and a form part with a type', async () => {
    stub(ImagePicker.launchImageLibraryAsync).mockResolvedValue(clip(12_500));
    expect(await pickMedia('gallery')).toMatchObject({
      kind: 'video',
      durationS: 12.5,
      formPart: { uri: 'file:///clip', type: 'video/mp4' },
    });
  });

  test('a long clip goes to the trimmer, which only iOS has', async () => {
    stub(ImagePicker.launchImageLibraryAsync).mockImplementation(async ({ allowsEditing }) =>
      clip(allowsEditing ? 15_000 : 40_000),
    );
    expect(await pickMedia('gallery')).toMatchObject({
      durationS: Platform.OS === 'ios' ? 15 : 40,
    });
  });

  test('backing out differs from a refused camera', async () => {
    stub(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    stub(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await pickMedia('gallery-photo')).toBe('cancelled');
    expect(await pickMedia('camera-video')).toBe('denied');
  });
});

describe('locating', () => {
  beforeEach(() =>
    stub(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true }),
  );

  test('a fix carries its accuracy and whether it is mocked', async () => {
    stub(Location.getCurrentPositionAsync).mockResolvedValue({
      coords: { latitude: 40.7, longitude: -73.9, accuracy: 12 },
      mocked: true,
    });
    expect(await locate()).toEqual({ lat: 40.7, lng: -73.9, accuracyM: 12, mocked: true });
  });

  test('a refusal is denied', async () => {
    stub(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await locate()).toBe('denied');
  });

  test('a fix that fails or never comes is unavailable', async () => {
    stub(Location.getCurrentPositionAsync).mockRejectedValueOnce(new Error('services off'));
    expect(await locate()).toBe('unavailable');

    jest.useFakeTimers();
    stub(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
    const fix = locate();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await fix).toBe('unavailable');
  });
});

test('the shared link travels in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  expect(await shareLink('Fete', 'https://example.com/party/1')).toBe('shared');
  expect(share.mock.calls[0]?.[0][Platform.OS === 'ios' ? 'url' : 'message']).toContain(
    'https://example.com/party/1',
  );
});

test.each([0, 23])('a birth date picked at hour %i is that calendar date', (hour) => {
  const onChange = jest.fn();
  render(<BirthDateField value="" onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
  fireEvent(
    screen.UNSAFE_getByProps({ mode: 'date' }),
    'valueChange',
    {},
    new Date(1999, 1, 3, hour),
  );
  expect(onChange).toHaveBeenCalledWith('1999-02-03');
});
