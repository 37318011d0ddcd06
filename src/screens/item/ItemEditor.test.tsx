import { launch, press, see, type } from '../../platform/test/testApp';

test('adds an item', async () => {
  await launch();
  await press('Add item');
  await type('Name', 'Water shutoff');
  await type('Where is it', 'Basement, behind furnace');
  await press('Save');
  await see('Where it is');
});
