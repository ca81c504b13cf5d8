import { getHolidayApiUrl } from './holiday-api-url';

test('a configured URL takes precedence over the Metro host', () => {
  expect(getHolidayApiUrl('https://holidays.example.com', '192.168.1.20:8081')).toBe('https://holidays.example.com');
});

test.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8787'],
  ['[::1]:8081', 'http://[::1]:8787'],
  [undefined, 'http://localhost:8787'],
])('without a configured URL, the Metro host %s gives %s', (metroHostUri, expectedUrl) => {
  expect(getHolidayApiUrl(undefined, metroHostUri)).toBe(expectedUrl);
});

test('an empty configured URL counts as unset', () => {
  expect(getHolidayApiUrl('', '192.168.1.20:8081')).toBe('http://192.168.1.20:8787');
});
