import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openCodes } from '../../core/codes/codes';
import { limits } from '../../core/limits';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useOnLeaving } from '../app/useOnLeaving';
import { CodeText } from '../codes/CodeText';
import { useGate } from '../codes/useGate';
import type { ItemDraft } from './useItemDraft';

type Props = { itemId: string; hasCode: boolean; draft: ItemDraft };

/** A code being typed can be shown freely. Any other is seen or changed only through the gate. */
export function CodeField({ itemId, hasCode, draft }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const gate = useGate();
  const [view, setView] = useState<'locked' | 'hidden' | 'shown'>(hasCode ? 'locked' : 'hidden');
  const [opened, setOpened] = useState('');
  const [isSetAside, setSetAside] = useState(false);
  useOnLeaving(() => {
    setOpened('');
    setView(hasCode ? 'locked' : 'hidden');
  });

  async function unlock(): Promise<void> {
    const pass = await gate.pass();
    if (!pass) return;
    const { code, typedCode } = draft.latest();
    if (typedCode === undefined) {
      const codes = await openCodes(store, pass, code ? [code] : await store.readCodes([itemId]));
      const text = codes.ok ? codes.value.get(itemId) : undefined;
      setOpened(text ?? '');
      setSetAside(text === undefined);
    }
    setView('shown');
  }

  return (
    <View style={{ gap: space.tight }}>
      {view === 'locked' ? (
        <View>
          <Text face="bold">{t('item.editor.code')}</Text>
          <CodeText code={null} />
        </View>
      ) : (
        <Field
          label={t('item.editor.code')}
          hint={t('item.editor.codeHint')}
          secret={view}
          limit={limits.code}
          value={draft.changes.typedCode ?? opened}
          onChangeText={draft.typeCode}
        />
      )}
      <Notice kind="info" message={isSetAside ? t('codes.setAside') : null} />
      <Button
        kind="quiet"
        icon={view === 'shown' ? EyeOff : Eye}
        label={t(view === 'shown' ? 'codes.hide' : 'codes.show')}
        onPress={view === 'locked' ? unlock : () => setView(view === 'shown' ? 'hidden' : 'shown')}
      />
    </View>
  );
}
