import { parseBuildSettings } from '../../src/services/buildSettings';

test.each([undefined, 'http://api.example.com'])('the API URL %s is refused', (apiUrl) => {
  expect(() => parseBuildSettings({ apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
});

test('a trailing slash is removed from the API URL', () => {
  expect(parseBuildSettings({ apiUrl: 'https://api.example.com/' }).apiUrl).toBe(
    'https://api.example.com',
  );
});
