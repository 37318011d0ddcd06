import Box from 'lucide-react-native/icons/box';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRoom } from '../../core/home/recentlyDeleted';
import { saveRoom } from '../../core/home/rooms';
import type { Room } from '../../core/home/types';
import { limits } from '../../core/limits';
import { useDevice, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { useAsk, useSheet } from '../../ui/sheets';
import { useToast } from '../../ui/toasts';
import { useProblem } from '../app/useProblem';
import { useNavigator } from '../routes';
import { useScanning } from './useScanning';

type Props = { room: Room; itemCount: number; pinCount: number };

export function RoomTools(props: Props): ReactNode {
  const { room } = props;
  const { t } = useTranslation();
  const navigation = useNavigator();
  const show = useSheet();
  return (
    <Section title={t('room.tools')}>
      <ButtonRow>
        <Button
          icon={Camera}
          label={t(room.photos.length > 0 ? 'room.photos.change' : 'room.photos.add')}
          onPress={() => navigation.navigate('RoomPhotos', { roomId: room.id })}
        />
        <Button
          icon={Pencil}
          label={t('room.rename')}
          onPress={() =>
            show({
              title: t('room.renameTitle'),
              keepsFocus: true,
              content: (close) => <RenameForm room={room} onSaved={() => close(null)} />,
            })
          }
        />
      </ButtonRow>
      <ScanAgain room={room} />
      <DeleteRoom {...props} />
    </Section>
  );
}

function RenameForm({ room, onSaved }: { room: Room; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [name, setName] = useState(room.name);
  const [problem, succeeded] = useProblem();
  async function save(): Promise<void> {
    if (succeeded(await store.change((edit) => saveRoom(edit, { id: room.id, name })))) onSaved();
  }
  return (
    <>
      <Field
        autoFocus
        label={t('room.name')}
        value={name}
        limit={limits.roomName}
        error={problem}
        onChangeText={setName}
        onSubmitEditing={() => void save()}
      />
      <Button kind="filled" label={t('common.save')} onPress={save} />
    </>
  );
}

function ScanAgain({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const { scanner } = useDevice();
  const { scanRoom, hasUnsaved, notice } = useScanning();
  const isFirst = room.scans.length === 0;
  const roomId = room.id;

  if (!scanner) {
    return isFirst ? null : (
      <Button
        icon={Box}
        label={t('room.scan.openNewer')}
        onPress={() => navigation.navigate('OpenScan', { roomId })}
      />
    );
  }
  return (
    <>
      {notice}
      <Button
        icon={Box}
        label={t(
          hasUnsaved ? 'room.scan.saveAgain' : isFirst ? 'room.scan.first' : 'room.scan.again',
        )}
        onPress={async () => {
          const added = await scanRoom(scanner, { id: roomId });
          if (added?.carriedPins === 0 && added.waitingPins === 0)
            navigation.navigate('PinPlacer', { roomId });
        }}
      />
    </>
  );
}

function DeleteRoom({ room, itemCount, pinCount }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const ask = useAsk();
  const toast = useToast();
  const [problem, succeeded] = useProblem();

  async function confirmAndDelete(): Promise<void> {
    const title = t('room.delete.question', { name: room.name });
    const pins = pinCount > 0 ? ` ${t('room.delete.pins', { count: pinCount })}` : '';
    const itemsFate = await ask<'move' | 'delete'>(
      itemCount > 0
        ? {
            title,
            message: t('room.delete.items', { count: itemCount }) + pins,
            answers: [
              { value: 'move', label: t('room.delete.moveItems'), kind: 'filled' },
              { value: 'delete', label: t('room.delete.deleteItems'), kind: 'danger' },
            ],
          }
        : {
            title,
            message: t('room.delete.empty'),
            answers: [{ value: 'move', label: t('common.delete'), kind: 'danger' }],
          },
    );
    if (!itemsFate) return;
    if (!succeeded(await store.change((edit) => deleteRoom(edit, room.id, itemsFate)))) return;
    navigation.popTo('Tabs', { screen: 'Home' });
    toast(t('room.delete.done'));
  }

  return (
    <>
      <Notice message={problem} />
      <Button
        kind="danger"
        icon={Trash}
        label={t('room.delete.button')}
        onPress={confirmAndDelete}
      />
    </>
  );
}
