import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/home/types';
import {
  checklist,
  findTicks,
  type ChecklistEntry,
  type ChecklistId,
} from '../../core/setup/checklist';
import { checklistPutAwaySetting, notHereSetting } from '../../core/setup/settings';
import { itemsAtom, useSetting, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useProblem } from '../app/useProblem';
import { categoryLook } from '../item/categoryLook';
import { useNavigator } from '../routes';

function useTicks(): Map<ChecklistId, Item> | undefined {
  const items = useAtomValue(itemsAtom);
  const [ticks, setTicks] = useState<Map<ChecklistId, Item>>();
  useEffect(() => {
    let wanted = true;
    void findTicks(items.values()).then((found) => wanted && setTicks(found));
    return () => {
      wanted = false;
    };
  }, [items]);
  return ticks;
}

export function ChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const store = useStore();
  const ticks = useTicks();
  const notHere = useSetting(notHereSetting);
  const [problem, succeeded] = useProblem();

  const unticked = checklist.filter(({ id }) => !ticks?.has(id));
  const toDo = unticked.filter(({ id }) => !notHere.includes(id));
  const setAside = unticked.filter(({ id }) => notHere.includes(id));
  const done = checklist.length - toDo.length;
  const isFinished = toDo.length === 0;

  useEffect(() => {
    if (isFinished && !store.setting(checklistPutAwaySetting))
      void store.set(checklistPutAwaySetting, true);
  }, [isFinished, store]);

  async function setNotHere(id: ChecklistId, isNotHere: boolean): Promise<void> {
    const others = store.setting(notHereSetting).filter((other) => other !== id);
    succeeded(await store.set(notHereSetting, isNotHere ? [...others, id] : others));
  }

  const title = t('setup.checklist.title');
  if (!ticks) return <Screen title={title} />;
  return (
    <Screen title={title} footer={problem && <Notice message={problem} />}>
      <Progress
        label={t('setup.checklist.progress', { done, total: checklist.length })}
        share={done / checklist.length}
      />
      {isFinished ? <Notice kind="done" message={t('setup.checklist.allDone')} /> : null}
      {toDo.map((entry) => (
        <ToDo key={entry.id} entry={entry} onNotHere={() => setNotHere(entry.id, true)} />
      ))}
      {ticks.size > 0 ? (
        <Section title={t('setup.checklist.doneTitle')}>
          {checklist.map(({ id }) => {
            const item = ticks.get(id);
            return item ? (
              <Row
                key={id}
                icon={CircleCheck}
                title={t(`setup.checklist.entries.${id}.name`)}
                detail={t('setup.checklist.savedAs', { name: item.name })}
                onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
              />
            ) : null;
          })}
        </Section>
      ) : null}
      {setAside.length > 0 ? (
        <Section title={t('setup.checklist.notHereTitle')}>
          {setAside.map(({ id }) => (
            <Row
              key={id}
              icon={Undo2}
              title={t(`setup.checklist.entries.${id}.name`)}
              detail={t('setup.checklist.bringBack')}
              onPress={() => setNotHere(id, false)}
            />
          ))}
        </Section>
      ) : null}
    </Screen>
  );
}

function ToDo({ entry, onNotHere }: { entry: ChecklistEntry; onNotHere(): unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const { accents, stacked } = useTheme();
  const { id, category } = entry;
  const { icon, accent } = categoryLook[category];
  const name = t(`setup.checklist.entries.${id}.name`);
  return (
    <Card>
      <View style={styles.line}>
        {stacked ? null : <Icon icon={icon} colour={accents[accent].ink} size={28} />}
        <Text kind="heading">{name}</Text>
      </View>
      <Text tone="inkSoft">{t(`setup.checklist.entries.${id}.usually`)}</Text>
      <View style={[styles.line, styles.buttons]}>
        <Button
          icon={Plus}
          label={t('setup.checklist.add')}
          spoken={t('setup.checklist.addSpoken', { name })}
          onPress={() => navigation.navigate('ItemEditor', { name, category })}
        />
        <View style={styles.fits}>
          <Button
            kind="quiet"
            label={t('setup.checklist.notHere')}
            spoken={t('setup.checklist.notHereSpoken', { name })}
            onPress={onNotHere}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  buttons: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fits: { maxWidth: '100%' },
});
