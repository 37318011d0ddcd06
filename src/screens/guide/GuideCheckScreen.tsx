import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkGuide, fixPoint, type Point } from '../../core/guide/check';
import { homeAtom, useStore } from '../../state/home';
import { announce } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useProblem } from '../app/useProblem';
import { useNavigator, type PropsOf } from '../routes';
import { listNames } from './listNames';
import { useOrderGuide } from './useOrderGuide';

export function GuideCheckScreen({ route }: PropsOf<'GuideCheck'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const store = useStore();
  const orderGuide = useOrderGuide();
  const [problem, succeeded] = useProblem();
  const includeCodes = route.params?.includeCodes === true;
  const points = usePoints(includeCodes);

  async function fix(point: Point): Promise<void> {
    if (succeeded(await store.change((edit) => fixPoint(edit, point)))) announce(t('common.done'));
  }

  async function make(): Promise<void> {
    if (await orderGuide(includeCodes)) navigation.replace('GuidePreview');
  }

  return (
    <Screen
      title={t('guide.check.title')}
      footer={
        <>
          <Notice message={problem} />
          <Button kind="filled" icon={BookOpen} label={t('guide.make')} onPress={make} />
        </>
      }
    >
      {points?.length === 0 ? (
        <Notice kind="done" message={t('guide.check.allFixed')} />
      ) : (
        <Text>{t(points ? 'guide.check.introduction' : 'guide.check.checking')}</Text>
      )}
      {points?.map((point) => (
        <PointCard
          key={'utility' in point ? point.utility : point.kind}
          point={point}
          onFix={() => fix(point)}
        />
      ))}
    </Screen>
  );
}

function usePoints(includeCodes: boolean): Point[] | null {
  const home = useAtomValue(homeAtom);
  const isFocused = useIsFocused();
  const [points, setPoints] = useState<Point[] | null>(null);
  useEffect(() => {
    let wanted = isFocused;
    if (wanted) void checkGuide(home, includeCodes).then((found) => wanted && setPoints(found));
    return () => {
      wanted = false;
    };
  }, [home, includeCodes, isFocused]);
  return points;
}

function PointCard({ point, onFix }: { point: Point; onFix(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const message = t(
    'utility' in point
      ? `guide.check.shutoffMissing.${point.utility}`
      : `guide.check.${point.kind}`,
  );
  if (point.kind !== 'shutoffMissing') {
    const names = listNames(
      t,
      point.items.map(({ name }) => name),
    );
    const label = t(`guide.check.fix.${point.kind}`);
    return (
      <Card>
        <Text face="bold">{message}</Text>
        <Text>{names}</Text>
        <Button label={label} spoken={`${label}: ${names}`} onPress={onFix} />
      </Card>
    );
  }
  const { utility } = point;
  return (
    <Card>
      <Text face="bold">{message}</Text>
      <Button
        label={t(`guide.check.add.${utility}`)}
        onPress={() =>
          navigation.navigate('ItemEditor', {
            name: t(`guide.check.newName.${utility}`),
            category: utility,
          })
        }
      />
      {utility === 'gas' ? (
        <Button kind="quiet" label={t('guide.check.noGas')} onPress={onFix} />
      ) : null}
    </Card>
  );
}
