import { testDevice } from '../test/testDevice';
import { deviceContract } from './deviceContract';

test.each(deviceContract)('$name', async ({ observe, expected }) => {
  expect(await observe(testDevice())).toEqual(expected);
});
