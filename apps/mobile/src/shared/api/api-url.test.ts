import { requireHttpsUrl } from './api-url';

it('accepts an HTTPS address', () => {
  expect(requireHttpsUrl('https://api.example.com')).toBe('https://api.example.com');
});

it.each(['http://api.example.com', '', undefined])('rejects %j', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});
