import fc from 'fast-check';
import { stackRoutes, tabRoutes } from '../routes';
import { stateForLink } from './links';

const routes = { ...stackRoutes, ...tabRoutes };

test.each(Object.entries(stackRoutes))('%s has an address of its own', (name, { path }) => {
  const opened = stateForLink(path.replace(/:\w+/g, 'water')).routes.map((route) => route.name);
  expect(opened).toEqual(['Tabs', name]);
});

test('any link opens a known screen with only what its path names, or nothing', () => {
  const pieces = fc.oneof(
    fc.constantFrom(
      '/',
      'item',
      'add',
      'find',
      'room',
      '?name=x',
      '%',
      '%E0',
      '..',
      '__proto__',
      '#',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 8 }), (parts) => {
      for (const { name, params = {} } of stateForLink(parts.join(''))?.routes ?? []) {
        if (name === 'Tabs') continue;
        for (const key of Object.keys(params)) expect(routes[name].path).toContain(`:${key}`);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
