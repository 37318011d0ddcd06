import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItem } from '../../state/home';
import { ListScreen } from '../../ui/Screen';
import { GoneScreen } from '../app/GoneScreen';
import type { PropsOf } from '../routes';
import { ContentRow } from './ItemContents';
import { useContents } from './useContents';

export function ContentsScreen({ route }: PropsOf<'Contents'>): ReactNode {
  const { t } = useTranslation();
  const container = useItem(route.params.itemId);
  const contents = useContents(route.params.itemId);
  if (!container) return <GoneScreen />;
  return (
    <ListScreen
      title={t('upkeep.contents.listTitle', { name: container.name })}
      entries={contents}
      keyOf={({ id }) => id}
      renderEntry={(item) => <ContentRow item={item} />}
    />
  );
}
