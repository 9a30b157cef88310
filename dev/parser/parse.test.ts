import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createParseRequest } from '../../tests/support/parseText';

it('prints one line per request, with an error in place of an invalid one', () => {
  const requests = [createParseRequest('coffee 4.50'), { text: 'coffee' }, createParseRequest('بنزين ٥٠')];
  const input = requests.map((request) => JSON.stringify(request)).join('\n');

  const { stdout } = spawnSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'parse.ts')], {
    input,
    encoding: 'utf8',
  });

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toMatchObject([{ amount: 4.5 }, { error: { message: expect.stringContaining('nowIso') } }, { amount: 50 }]);
});
