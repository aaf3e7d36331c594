import type { City, Me } from '@nightlife/core';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { http } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { App } from '@/App';
import { tokenStorage } from '@/device/tokenStorage';
// Loaded up front, so that compiling this lazy chunk does not count against a test's time.
import '@/screens/onboarding/Onboarding';

jest.mock('expo-linking', () => ({ createURL: () => 'nightlife://' }));

const PATIENCE = { timeout: 60_000 };
const TABS = ['Home', 'Scene', 'Map', 'Post', 'Profile'];

const newYork: City = {
  id: 'nyc',
  name: 'New York',
  timezone: 'America/New_York',
  colour: '#FF4FA3',
  centerLat: 40.7,
  centerLng: -74,
  postingOpen: true,
};
const me: Me = {
  id: 'me',
  email: 'demo@example.com',
  displayName: 'Demo',
  photoUrl: null,
  homeCity: 'nyc',
  onboarded: true,
  role: 'user',
  crewIds: [],
  nameplate: null,
  nightsOut: 0,
  reminderLeadMin: 60,
  notificationsOn: true,
  reminderMailOn: true,
  changeMailOn: true,
};

const page = (...items: unknown[]) => ({ items, nextCursor: null });
const ANSWERS: Record<string, unknown> = { '/me': me, '/cities': page(newYork) };

beforeEach(() => {
  jest.useFakeTimers();
  http.defaults.adapter = async (config) => ({
    config,
    status: 200,
    statusText: 'OK',
    headers: {},
    data: ANSWERS[String(config.url)] ?? page(),
  });
});

afterEach(() => queryClient.clear());

test('signed out, the app asks for a date of birth', async () => {
  await tokenStorage.write(null);
  render(<App />);
  expect(await screen.findByLabelText('Date of birth', {}, PATIENCE)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('signed in, the app opens on Home, and each of its five tabs opens', async () => {
  await tokenStorage.write('token');
  render(<App />);
  expect(await screen.findByText('Discover', {}, PATIENCE)).toBeOnTheScreen();
  for (const name of TABS) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  }
});
