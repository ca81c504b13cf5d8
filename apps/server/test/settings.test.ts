import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../src/settings';

test('the server defaults to port 8787 on loopback', () => {
  assert.deepEqual(readSettings({}, 'data'), { host: '127.0.0.1', port: 8787, dataDirectory: 'data' });
});

test('environment variables override the defaults, without their surrounding whitespace', () => {
  const settings = readSettings({ HOST: '0.0.0.0 ', PORT: '80\r', HOLIDAY_DATA_DIRECTORY: '/srv/data' }, 'data');

  assert.deepEqual(settings, { host: '0.0.0.0', port: 80, dataDirectory: '/srv/data' });
});

for (const port of ['http', '-1', '80.5', '65536']) {
  test(`PORT=${port} is rejected`, () => {
    assert.throws(() => readSettings({ PORT: port }, 'data'), {
      message: `PORT must be an integer from 0 to 65535; received ${port}`,
    });
  });
}
