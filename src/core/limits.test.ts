import { execFileSync } from 'node:child_process';
import { temporaryFolder } from '../platform/test/testDevice';

test('each limit is reached, and one more is refused, within a 256 MB heap', () => {
  const script = require.resolve('../platform/test/tryLimits');
  const printed = execFileSync(
    process.execPath,
    ['--max-old-space-size=256', '--import', 'tsx', script, temporaryFolder()],
    { encoding: 'utf8', timeout: 150_000 },
  );
  expect(JSON.parse(printed)).toEqual({
    items: ['ok', 'tooManyItems'],
    rooms: ['ok', 'tooManyRooms'],
    listBytes: ['ok', 'listTooLarge'],
    scanBytes: ['ok', 'scanTooLarge'],
    scanElements: ['ok', 'scanTooLarge'],
    freeSpace: ['ok', 'tooLargeForDevice'],
  });
}, 180_000);
