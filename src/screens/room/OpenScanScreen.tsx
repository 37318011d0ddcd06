import { useAtomValue } from 'jotai';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';
import type { ScanFile } from '../../core/scan/readScan';
import { readPickedScan } from '../../core/scan/storedScans';
import { roomsInOrderAtom, useDevice } from '../../state/home';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useNavigator, type PropsOf } from '../routes';
import { useNewRoom } from './useNewRoom';
import { useScanning } from './useScanning';

export function OpenScanScreen({ route }: PropsOf<'OpenScan'>): ReactNode {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const navigation = useNavigator();
  const rooms = useAtomValue(roomsInOrderAtom);
  const { room: newRoom, nameField, checkName } = useNewRoom();
  const { saveScan, notice } = useScanning();
  const [chosenId, setChosenId] = useState(route.params?.roomId ?? null);
  const [opened, setOpened] = useState<{ name: string; file: ScanFile } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const page = useRef<ScrollViewInstance>(null);

  async function chooseFile(): Promise<void> {
    const picked = await documents.pick('scan');
    if (!picked.ok) {
      if (picked.reason === 'noSpace') setProblem(t('problems.noSpace'));
      if (picked.reason === 'unreadable') setProblem(t('room.scan.problems.unreadable'));
      return;
    }
    const read = await readPickedScan(picked.value);
    setOpened(read.ok ? { name: picked.value.name, file: read.value } : null);
    setProblem(read.ok ? null : t(`room.scan.problems.${read.reason}`));
  }

  async function save(file: ScanFile): Promise<void> {
    if (!chosenId && !checkName()) return page.current?.scrollToEnd();
    const room = chosenId ? { id: chosenId } : newRoom;
    if (await saveScan(room, { file })) navigation.popTo('RoomDetail', { roomId: room.id });
  }

  const options = rooms.map(({ id, name, scans }) => ({
    value: id,
    label: name,
    detail: scans.length > 0 ? t('room.scan.replaces') : undefined,
  }));
  return (
    <Screen
      title={t('room.scan.openTitle')}
      scrollRef={page}
      footer={
        opened && (
          <>
            {notice}
            <Button kind="filled" label={t('common.save')} onPress={() => save(opened.file)} />
          </>
        )
      }
    >
      {opened ? (
        <Notice kind="done" message={t('room.scan.ready', { name: opened.name })} />
      ) : (
        <Text>{t('room.scan.openWhy')}</Text>
      )}
      <Notice message={problem} />
      <Button
        kind={opened ? 'quiet' : 'filled'}
        icon={FolderOpen}
        label={t(opened ? 'room.scan.chooseOther' : 'room.scan.chooseFile')}
        onPress={chooseFile}
      />
      {opened && rooms.length > 0 ? (
        <Choice<string | null>
          label={t('room.scan.whichRoom')}
          options={[...options, { value: null, label: t('room.scan.newRoom') }]}
          value={chosenId}
          onChange={setChosenId}
        />
      ) : null}
      {opened && !chosenId ? nameField : null}
    </Screen>
  );
}
