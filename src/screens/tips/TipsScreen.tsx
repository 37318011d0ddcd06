import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TipProduct, TipResult, TipStore } from '../../core/capabilities/tipStore';
import {
  finishPendingTips,
  giveTip,
  productIdOf,
  tipSizes,
  tipsSetting,
  type TipSize,
} from '../../core/tips/tips';
import { useDevice, useSetting, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';

export function TipsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tipStore } = useDevice();
  return (
    <Screen title={t('tips.title')}>
      {tipStore ? <TipJar tipStore={tipStore} /> : <Text>{t('tips.noStore')}</Text>}
    </Screen>
  );
}

function TipJar({ tipStore }: { tipStore: TipStore }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const toast = useToast();
  const { paid, waitingSince } = useSetting(tipsSetting);
  const [products, setProducts] = useState<TipProduct[] | 'loading'>('loading');
  const [result, setResult] = useState<TipResult | 'buying' | null>(null);
  const isBuying = useRef(false);

  useEffect(() => {
    if (products !== 'loading') return;
    void tipStore.products(tipSizes.map(productIdOf)).then(async (found) => {
      await finishPendingTips(store);
      setProducts(found.ok ? found.value : []);
    });
  }, [products, store, tipStore]);

  async function tip(size: TipSize): Promise<void> {
    // A shaky hand can land on two amounts.
    if (isBuying.current) return;
    isBuying.current = true;
    setResult('buying');
    const outcome = await giveTip(store, tipStore, size);
    isBuying.current = false;
    setResult(outcome);
    if (outcome === 'failed') toast(t('tips.failed'));
  }

  const lastTip = paid.at(-1);
  return (
    <>
      <Text>{t('tips.why')}</Text>
      {result === 'paid' ? <Notice kind="done" message={t('tips.thanks')} /> : null}
      {result === 'pending' ? <Notice kind="done" message={t('tips.pending')} /> : null}
      {result === null && waitingSince.length > 0 ? (
        <Notice kind="info" message={t('tips.unfinished')} />
      ) : null}
      {products === 'loading' ? (
        <Text tone="inkSoft">{t('tips.loading')}</Text>
      ) : products.length === 0 ? (
        <Notice message={t('tips.unavailable')}>
          <Button label={t('tips.tryAgain')} onPress={() => setProducts('loading')} />
        </Notice>
      ) : (
        tipSizes.map((size) => {
          const price = products.find(({ id }) => id === productIdOf(size))?.price;
          return price ? (
            <Button key={size} label={t(`tips.${size}`, { price })} onPress={() => tip(size)} />
          ) : null;
        })
      )}
      {lastTip ? (
        <Text tone="inkSoft">{t('tips.last', { when: new Date(lastTip.purchasedAt) })}</Text>
      ) : null}
    </>
  );
}
