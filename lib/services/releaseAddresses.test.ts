import { parseReleaseAddresses } from './releaseAddresses';

test.each([undefined, '', 'http://hodi.example.org'])('the API address %p is refused', (apiUrl) => {
  expect(() => parseReleaseAddresses(apiUrl, undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('a live address without TLS is refused', () => {
  expect(() => parseReleaseAddresses('https://hodi.example.org', 'http://hodi.example.org')).toThrow(
    'EXPO_PUBLIC_LIVE_URL',
  );
});

test("the live address defaults to the API's, without its trailing slash", () => {
  expect(parseReleaseAddresses('https://hodi.example.org/', undefined).liveUrl).toBe(
    'https://hodi.example.org',
  );
});
