import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { saveItem } from '../../core/home/items';
import { storePhoto } from '../../core/home/photos';
import { savePin } from '../../core/home/pins';
import { saveRoom } from '../../core/home/rooms';
import { valueOf } from '../../core/outcome';
import { launch, press } from '../../platform/test/testApp';
import { openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { stackRoutes, tabRoutes } from '../routes';

async function furnishedDevice() {
  const device = testDevice();
  const store = await openStore(device);
  const photo = valueOf(await storePhoto(store, testPhoto()));
  const saved = await store.change((edit) => {
    saveRoom(edit, { id: 'roomId', name: 'Hall', photos: [photo] });
    saveItem(edit, { id: 'itemId', name: 'Stopcock', category: 'water', photos: [photo] });
    const spot = { viewId: photo.id, x: 0.5, y: 0.5, z: null, label: '' };
    return savePin(edit, { id: 'pinId', roomId: 'roomId', itemId: 'itemId', ...spot });
  });
  valueOf(saved);
  const linkTo = (path: string) =>
    `homeguide://${path.replace(':photoId', photo.id).replace(':subject', 'water').replaceAll(':', '')}`;
  return { device, linkTo };
}

const stateOf = { switch: 'checked', radio: 'checked', checkbox: 'checked', tab: 'selected' };

function controlFaults() {
  const hosts = screen.root.findAll((node) => typeof node.type === 'string');
  return hosts.flatMap(({ type, props }) => {
    const label = props['aria-label'] ?? props.accessibilityLabel;
    const role = props.role ?? props.accessibilityRole;
    if (type === 'TextInput') return label ? [] : ['A field has no label'];
    if (!props.onClick || props.accessible === false) return [];
    if (!role || !label) return [`A control has the role ${role} and the label ${label}`];
    const hasState = !stateOf[role] || props.accessibilityState?.[stateOf[role]] !== undefined;
    return hasState ? [] : [`"${label}" has no state`];
  });
}

test('on every screen, each control has a role, a label and its state', async () => {
  const { device, linkTo } = await furnishedDevice();
  for (const [name, { path, load }] of Object.entries({ ...tabRoutes, ...stackRoutes })) {
    await load();
    await launch(device, linkTo(path));
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect({ name, faults: controlFaults() }).toEqual({ name, faults: [] });
    screen.unmount();
  }
}, 180_000);

test("the system's bold text and reduced motion are followed", async () => {
  jest.mocked(AccessibilityInfo.isBoldTextEnabled).mockResolvedValue(true);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await launch();
  await press('Add item');
  const [hint] = await screen.findAllByText(/Under the sink/, { includeHiddenElements: true });
  expect(hint).toHaveStyle({ fontFamily: 'AtkinsonHyperlegibleNext-Bold' });
  const slides = screen.root.findAll((node) => node.props.stackAnimation !== undefined);
  expect(new Set(slides.map((node) => node.props.stackAnimation))).toEqual(new Set(['none']));
});
