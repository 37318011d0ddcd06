import { useAtomValue } from 'jotai';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guideChoicesSetting } from '../../core/guide/choices';
import type { Item } from '../../core/home/types';
import { ok, refuse } from '../../core/outcome';
import { paperOf } from '../../core/pdf/paper';
import { byName } from '../../core/text';
import { mostLabels } from '../../core/upkeep/labelLimit';
import { itemsAtom, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Choice, TickBox, Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useChooseRoom } from '../item/RoomPicker';
import { useNavigator, type PropsOf } from '../routes';
import { useChooseItem } from './useChooseItem';
import { useFormProblem } from './useFormProblem';

export function LabelsScreen({ route }: PropsOf<'Labels'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const store = useStore();
  const items = useAtomValue(itemsAtom);
  const chooseItem = useChooseItem();
  const chooseRoom = useChooseRoom();
  const [problem, succeeded] = useFormProblem();
  /** The listed items' ids, in order, with whether each is ticked. */
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(
    () => new Map(route.params?.itemId ? [[route.params.itemId, true]] : []),
  );
  const [paper, setPaper] = useState(
    () => store.setting(guideChoicesSetting).paper ?? paperOf(store.device.locale.country),
  );
  const [withPhotos, setWithPhotos] = useState(false);
  const listed = [...ticks.keys()].flatMap((id) => items.get(id) ?? []);
  const chosen = listed.filter(({ id }) => ticks.get(id));

  function tick(changed: readonly Item[], isTicked: boolean): void {
    const next = new Map([...ticks, ...changed.map(({ id }) => [id, isTicked] as const)]);
    const count = [...next.values()].filter(Boolean).length;
    if (succeeded(count > mostLabels ? refuse('tooManyLabels') : ok())) setTicks(next);
  }

  async function addItem(): Promise<void> {
    const item = await chooseItem(t('upkeep.labels.chooseItem'), ({ id }) => !ticks.get(id));
    if (item) tick([item], true);
  }

  async function addRoom(): Promise<void> {
    const room = await chooseRoom();
    if (!room) return;
    const inRoom = [...items.values()].filter(({ roomId }) => roomId === room.roomId);
    if (inRoom.length > 0) tick(inRoom.sort(byName), true);
    else succeeded(refuse('roomEmpty'));
  }

  function make(): void {
    if (!succeeded(chosen.length > 0 ? ok() : refuse('noLabels'))) return;
    navigation.navigate('LabelSheet', { itemIds: chosen.map(({ id }) => id), paper, withPhotos });
  }

  return (
    <ListScreen
      title={t('upkeep.labels.title')}
      entries={listed}
      keyOf={({ id }) => id}
      renderEntry={(item) => (
        <TickBox
          label={item.name}
          value={ticks.get(item.id) === true}
          onChange={(isTicked) => tick([item], isTicked)}
        />
      )}
      after={
        <>
          {chosen.some(({ photos }) => photos.length > 0) ? (
            <Toggle
              label={t('upkeep.labels.withPhotos')}
              value={withPhotos}
              onChange={setWithPhotos}
            />
          ) : null}
          <Choice
            label={t('guide.options.paper')}
            options={(['letter', 'a4'] as const).map((value) => ({
              value,
              label: t(`guide.options.${value}`),
            }))}
            value={paper}
            onChange={setPaper}
          />
        </>
      }
      footer={
        <>
          <Notice message={problem} />
          <Button
            kind="filled"
            label={t('upkeep.labels.make', { count: chosen.length })}
            onPress={make}
          />
        </>
      }
    >
      <Text>{t('upkeep.labels.introduction')}</Text>
      <ButtonRow>
        <Button icon={Plus} label={t('upkeep.labels.addItem')} onPress={addItem} />
        <Button icon={DoorOpen} label={t('upkeep.labels.addRoom')} onPress={addRoom} />
      </ButtonRow>
    </ListScreen>
  );
}
