import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Edit } from '../../core/home/edit';
import { saveRoom } from '../../core/home/rooms';
import { limits } from '../../core/limits';
import { ok } from '../../core/outcome';
import { nameKey } from '../../core/text';
import { useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { useProblem } from '../app/useProblem';
import { useRoomNameSuggestions } from '../item/RoomPicker';

type NewRoom = {
  /** Its id is fixed, so that saving twice makes one room. */
  room: { id: string; name: string };
  nameField: ReactNode;
  /** Tries the name without saving, and shows what is wrong with it. */
  checkName(): boolean;
};

export function useNewRoom(): NewRoom {
  const { t } = useTranslation();
  const store = useStore();
  const [room, setRoom] = useState(() => ({ id: crypto.randomUUID(), name: '' }));
  const [nameProblem, succeeded] = useProblem();
  const suggestions = useRoomNameSuggestions(room.name).filter(
    (name) => nameKey(name) !== nameKey(room.name),
  );
  const setName = (name: string): void => {
    setRoom({ ...room, name });
    succeeded(ok());
  };
  return {
    room,
    checkName: () => succeeded(saveRoom(new Edit(store.home, ''), room)),
    nameField: (
      <>
        <Field
          label={t('room.name')}
          value={room.name}
          limit={limits.roomName}
          error={nameProblem}
          onChangeText={setName}
        />
        {suggestions.length > 0 ? (
          <ButtonRow>
            {suggestions.map((name) => (
              <Button
                key={name}
                label={name}
                spoken={t('room.add.suggest', { name })}
                onPress={() => setName(name)}
              />
            ))}
          </ButtonRow>
        ) : null}
      </>
    ),
  };
}
