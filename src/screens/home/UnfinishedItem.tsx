import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canResume, draftsSetting } from '../../core/home/drafts';
import { useSetting, useStore } from '../../state/home';
import { Row } from '../../ui/Row';
import { useNavigator } from '../routes';

/** The way back to what was being typed when the app closed. */
export function UnfinishedItem(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const { home } = useStore();
  const draft = useSetting(draftsSetting)
    .filter((each) => canResume(home, each))
    .at(-1);
  if (!draft) return null;

  const { itemId } = draft;
  const name = draft.fields.name?.trim() || home.items.get(itemId)?.name;
  return (
    <Row
      icon={Pencil}
      title={name ? t('home.unfinished', { name }) : t('home.unfinishedNoName')}
      detail={t('home.carryOn')}
      onPress={() =>
        draft.isNew
          ? navigation.navigate('ItemEditor', { draftId: itemId })
          : navigation.navigate('EditItem', { itemId })
      }
    />
  );
}
