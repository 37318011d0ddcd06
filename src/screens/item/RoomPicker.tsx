import { useAtomValue } from 'jotai';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findRoomByName, saveRoom } from '../../core/home/rooms';
import { limits } from '../../core/limits';
import { ok } from '../../core/outcome';
import { nameKey } from '../../core/text';
import { roomsInOrderAtom, useRoom, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { useSheet } from '../../ui/sheets';

type Chosen = { roomId: string | null };

/** Asks for a room, which may be a new one or "No room". Null if cancelled. */
export function useChooseRoom(): (current?: string | null) => Promise<Chosen | null> {
  const { t } = useTranslation();
  const show = useSheet();
  return (current) =>
    show<Chosen>({
      title: t('item.roomPicker.title'),
      content: (close) => (
        <RoomChoices current={current} onChoose={(roomId) => close({ roomId })} />
      ),
    });
}

type Props = { roomId: string | null; onChange(roomId: string | null): void };

export function RoomPicker({ roomId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const chooseRoom = useChooseRoom();
  const room = useRoom(roomId);
  return (
    <Row
      icon={DoorOpen}
      title={t('item.room')}
      detail={room?.name ?? t('common.noRoom')}
      onPress={async () => {
        const chosen = await chooseRoom(roomId);
        if (chosen) onChange(chosen.roomId);
      }}
    />
  );
}

/** Common room names that the home does not have yet, and that start with what was typed. */
export function useRoomNameSuggestions(typed: string): string[] {
  const { t } = useTranslation();
  const taken = new Set(useAtomValue(roomsInOrderAtom).map(({ name }) => nameKey(name)));
  return t('item.roomPicker.suggestions', { returnObjects: true })
    .filter((name) => !taken.has(nameKey(name)) && nameKey(name).startsWith(nameKey(typed)))
    .slice(0, 4);
}

type ChoicesProps = { current: string | null | undefined; onChoose(roomId: string | null): void };

function RoomChoices({ current, onChoose }: ChoicesProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const rooms = useAtomValue(roomsInOrderAtom);
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const suggestions = useRoomNameSuggestions(name);

  async function addRoom(newName: string): Promise<void> {
    const added = await store.change((edit) => {
      const existing = findRoomByName(edit.home, newName);
      if (existing) return ok(existing.id);
      const id = crypto.randomUUID();
      const saved = saveRoom(edit, { id, name: newName });
      return saved.ok ? ok<string>(id) : saved;
    });
    if (added.ok) onChoose(added.value);
    else setProblem(t(`problems.${added.reason}`));
  }

  return (
    <>
      <Choice
        label={t('item.room')}
        labelHidden
        options={[
          ...rooms.map((room) => ({ value: room.id, label: room.name })),
          { value: null, label: t('common.noRoom') },
        ]}
        value={current}
        onChange={onChoose}
      />
      <Field
        label={t('item.roomPicker.newRoom')}
        value={name}
        limit={limits.roomName}
        error={problem}
        onChangeText={(text) => (setName(text), setProblem(null))}
        onSubmitEditing={() => void addRoom(name)}
      />
      {name.trim() ? (
        <Button kind="filled" label={t('item.roomPicker.add')} onPress={() => addRoom(name)} />
      ) : null}
      <ButtonRow>
        {suggestions.map((suggestion) => (
          <Button
            key={suggestion}
            icon={Plus}
            label={suggestion}
            spoken={t('item.roomPicker.addNamed', { name: suggestion })}
            onPress={() => addRoom(suggestion)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
