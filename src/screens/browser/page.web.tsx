import { createRoot } from 'react-dom/client';
import type { Device } from '../../core/device';
import { App } from '../App';
import { Shell } from '../app/Shell';
// Comes with this file, not as two dozen small ones fetched after the database has opened.
import '../home/HomeScreen';
import { BrowserNotice, type NoticeProps } from './BrowserNotice';

const root = createRoot(document.getElementById('root') as HTMLElement);

export function showApp(device: Device): void {
  root.render(<App device={device} />);
}

export function showNotice({
  languageTag,
  ...notice
}: NoticeProps & { languageTag: string }): void {
  root.render(
    <Shell languageTag={languageTag}>
      <BrowserNotice {...notice} />
    </Shell>,
  );
}
