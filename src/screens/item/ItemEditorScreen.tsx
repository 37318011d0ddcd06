import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canResume, draftsSetting } from '../../core/home/drafts';
import type { HomeStore } from '../../core/home/store';
import { useItem, useStore } from '../../state/home';
import { useToast } from '../../ui/toasts';
import { GoneScreen } from '../app/GoneScreen';
import { useNavigator, type PropsOf } from '../routes';
import { ItemEditor } from './ItemEditor';
import type { NewItemParams } from './routes';

/** A plain "Add item" carries on with an unfinished one; one that brings its own start does not. */
function firstId(store: HomeStore, { draftId, ...start }: NewItemParams): string {
  if (draftId && !store.home.items.has(draftId)) return draftId;
  const unfinished = store
    .setting(draftsSetting)
    .filter((draft) => draft.isNew && canResume(store.home, draft))
    .at(-1);
  return (Object.keys(start).length === 0 && unfinished?.itemId) || crypto.randomUUID();
}

export function NewItemScreen({ route: { params = {} } }: PropsOf<'ItemEditor'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const toast = useToast();
  const [{ itemId, start, pin }, setTurn] = useState(() => {
    const { draftId, pin, ...given } = params;
    const start: typeof given = Object.fromEntries(
      Object.entries(given).filter(([, value]) => value !== undefined),
    );
    return { itemId: firstId(store, params), start, pin };
  });
  useEffect(
    () => navigation.setParams({ name: undefined, category: undefined, ...start, draftId: itemId }),
    [navigation, itemId, start],
  );

  return (
    <ItemEditor
      key={itemId}
      itemId={itemId}
      start={start}
      pin={pin && start.roomId ? { ...pin, roomId: start.roomId } : undefined}
      onSaved={() => (pin ? navigation.goBack() : navigation.replace('ItemDetail', { itemId }))}
      onSavedForAnother={({ name, roomId }) => {
        toast(t('item.editor.savedNamed', { name }));
        setTurn({ itemId: crypto.randomUUID(), start: { roomId }, pin: undefined });
      }}
      onStartAgain={() => setTurn({ itemId: crypto.randomUUID(), start, pin })}
    />
  );
}

export function EditItemScreen({ route }: PropsOf<'EditItem'>): ReactNode {
  const navigation = useNavigator();
  const item = useItem(route.params.itemId);
  const [attempt, setAttempt] = useState(0);
  if (!item) return <GoneScreen />;

  function showItem(itemId: string): void {
    // Opened from Home's unfinished item or by a link, the item is not yet underneath.
    const under = navigation.getState().routes.at(-2)?.name;
    if (under === 'Tabs') navigation.replace('ItemDetail', { itemId });
    else navigation.goBack();
  }

  return (
    <ItemEditor
      key={`${item.id} ${attempt}`}
      itemId={item.id}
      item={item}
      start={{}}
      onSaved={() => showItem(item.id)}
      onStartAgain={() => setAttempt(attempt + 1)}
    />
  );
}
