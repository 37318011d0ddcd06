import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { useOnLeaving } from '../app/useOnLeaving';
import { useGate } from './useGate';

type Props = { isSecret: boolean; children: ReactNode };

/** Round a file that may hold codes: after the app is left, it needs the gate again. */
export function LockedOnLeaving({ isSecret, children }: Props): ReactNode {
  const { t } = useTranslation();
  const gate = useGate();
  const [isLocked, setLocked] = useState(false);
  useOnLeaving(() => setLocked(isSecret));
  return (
    <>
      <Notice kind="info" message={isLocked ? t('codes.lockedAgain') : null}>
        <Button
          label={t('codes.showAgain')}
          onPress={async () => setLocked(!(await gate.pass()))}
        />
      </Notice>
      {/* Hidden, not removed: Android's PDF view can crash if it closes while drawing. */}
      <View style={{ gap: space.gap, display: isLocked ? 'none' : 'flex' }}>{children}</View>
    </>
  );
}
