// The whole app on a test device, for component tests under the iOS and Android presets.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../screens/App';
import { testDevice, type TestDevice } from './testDevice';

const patience = { timeout: 15_000 };

/** Opens the app, as a tap on its icon or on a `homeguide://` link would. */
export async function launch(device: TestDevice = testDevice(), link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App device={device} />);
  await screen.findAllByRole('heading', {}, patience);
  return device;
}

/** Taps the last control with that name, which is a sheet's if one is open. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name }, patience);
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function type(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label, {}, patience);
  await act(async () => fireEvent.changeText(fields.at(-1)!, text));
}

export function see(text: string | RegExp) {
  return screen.findAllByText(text, {}, patience);
}
