import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { aboutHomeSetting } from '../../core/guide/aboutHome';
import { guideChoicesSetting } from '../../core/guide/choices';
import { changesSince, lastGuideSetting } from '../../core/guide/lastGuide';
import { itemsInGuide } from '../../core/guide/selection';
import { paperOf } from '../../core/pdf/paper';
import { homeAtom, useDevice, useSetting } from '../../state/home';
import { announce } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useOnLeaving } from '../app/useOnLeaving';
import { useNavigator } from '../routes';
import { useOrderGuide } from './useOrderGuide';

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const home = useAtomValue(homeAtom);
  const about = useSetting(aboutHomeSetting);
  const orderGuide = useOrderGuide();
  const [includeCodes, setIncludeCodes] = useState(false);
  const isChoosingCodes = useRef(false);
  const items = useMemo(() => itemsInGuide(home), [home]);
  useOnLeaving(() => {
    // It starts off every time. Choosing which codes print is part of the same time.
    if (!isChoosingCodes.current) setIncludeCodes(false);
    isChoosingCodes.current = false;
  });

  const emptiness = t(home.items.size === 0 ? 'guide.noItems' : 'guide.nothingSelected');

  async function make(): Promise<void> {
    if (items.length === 0) return announce(emptiness);
    const { checkGuide } = await import('../../core/guide/check');
    const points = await checkGuide(home, includeCodes);
    if (!navigation.isFocused()) return;
    if (points.length > 0) navigation.navigate('GuideCheck', { includeCodes });
    else if (await orderGuide(includeCodes)) navigation.navigate('GuidePreview');
  }

  return (
    <Screen title={t('common.tabs.Guide')}>
      <Text>{t('guide.introduction')}</Text>
      <LastGuideLine />
      <Row
        icon={House}
        title={t('guide.about.title')}
        detail={about.name || t('guide.about.empty')}
        onPress={() => navigation.navigate('AboutHome')}
      />
      <Row
        icon={ListChecks}
        title={t('guide.rooms.title')}
        detail={t('guide.rooms.summary', { chosen: items.length, all: home.items.size })}
        onPress={() => navigation.navigate('GuideRooms')}
      />
      <OptionsRow />
      <Toggle label={t('guide.includeCodes')} value={includeCodes} onChange={setIncludeCodes} />
      {includeCodes ? (
        <Row
          icon={Lock}
          title={t('guide.codes.title')}
          detail={t('guide.codes.count', {
            count: items.filter((item) => item.hasCode && item.codeInGuide).length,
          })}
          onPress={() => {
            isChoosingCodes.current = true;
            navigation.navigate('GuideCodes');
          }}
        />
      ) : null}
      <Notice kind="info" message={items.length === 0 ? emptiness : null} />
      {home.items.size === 0 ? (
        <Button
          kind="filled"
          label={t('guide.addItem')}
          onPress={() => navigation.navigate('ItemEditor')}
        />
      ) : (
        <Button kind="filled" icon={BookOpen} label={t('guide.make')} onPress={make} />
      )}
    </Screen>
  );
}

function OptionsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const { country } = useDevice().locale;
  const { paper, largePrint, photos, asksForPassword } = useSetting(guideChoicesSetting);
  const summary = [
    t(`guide.options.${paper ?? paperOf(country)}`),
    largePrint && t('guide.options.withLargePrint'),
    t(photos ? 'guide.options.withPhotos' : 'guide.options.withoutPhotos'),
    asksForPassword && t('guide.options.withPassword'),
  ];
  return (
    <Row
      icon={FileText}
      title={t('guide.options.title')}
      detail={summary.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('GuideOptions')}
    />
  );
}

function LastGuideLine(): ReactNode {
  const { t } = useTranslation();
  const home = useAtomValue(homeAtom);
  const last = useSetting(lastGuideSetting);
  // Counting reads the whole home, which an edit on another screen must not pay for.
  const isFocused = useIsFocused();
  const count = useMemo(
    () => (last && isFocused ? changesSince(home, last) : 0),
    [home, last, isFocused],
  );
  if (!last) return null;
  const made = t('guide.lastMade', { when: new Date(last.madeAt) });
  return <Notice kind="info" message={`${made} ${t('guide.changes', { count })}`} />;
}
