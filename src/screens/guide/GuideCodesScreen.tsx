import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsInGuide } from '../../core/guide/selection';
import { saveItem } from '../../core/home/items';
import { byName } from '../../core/text';
import { homeAtom, useStore } from '../../state/home';
import { TickBox } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useProblem } from '../app/useProblem';

export function GuideCodesScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const home = useAtomValue(homeAtom);
  const [problem, succeeded] = useProblem();
  const items = useMemo(
    () =>
      itemsInGuide(home)
        .filter((item) => item.hasCode)
        .sort(byName),
    [home],
  );

  return (
    <ListScreen
      title={t('guide.codes.title')}
      entries={items}
      keyOf={({ id }) => id}
      renderEntry={({ id, name, roomId, codeInGuide }) => (
        <TickBox
          label={name}
          detail={home.rooms.get(roomId ?? '')?.name}
          value={codeInGuide}
          onChange={async (value) =>
            succeeded(await store.change((edit) => saveItem(edit, { id, codeInGuide: value })))
          }
        />
      )}
      footer={problem ? <Notice message={problem} /> : undefined}
    >
      <Text>{t(items.length > 0 ? 'guide.codes.introduction' : 'guide.codes.none')}</Text>
    </ListScreen>
  );
}
