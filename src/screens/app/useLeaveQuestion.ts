import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../ui/sheets';
import { useNavigator } from '../routes';
import { useWarningBeforeClosing } from './useWarningBeforeClosing';

export function useDiscardQuestion(): (title: string) => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useAsk();
  return async (title) => {
    const discard = await ask({
      title,
      message: t('item.editor.leaveDetail'),
      answers: [{ value: true, label: t('item.editor.leave'), kind: 'danger' }],
      cancelLabel: t('item.editor.keepEditing'),
    });
    return discard === true;
  };
}

/**
 * Asks before unsaved changes are left behind, by Back, a swipe or the browser's Back.
 * Returns a function to call once they are saved, so that the navigation which follows goes through.
 */
export function useLeaveQuestion(hasChanges: boolean, onDiscard?: () => unknown): () => void {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const confirmDiscard = useDiscardQuestion();
  // A form with an `onDiscard` keeps a draft, which closing the page does not lose.
  useWarningBeforeClosing(hasChanges && !onDiscard);
  const phase = useRef<'editing' | 'asking' | 'settled'>('editing');

  usePreventRemove(hasChanges, async ({ data }) => {
    if (phase.current === 'asking') return;
    if (phase.current === 'editing') {
      phase.current = 'asking';
      const discard = await confirmDiscard(t('item.editor.leaveQuestion'));
      phase.current = 'editing';
      if (!discard) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    phase.current = 'settled';
  };
}
