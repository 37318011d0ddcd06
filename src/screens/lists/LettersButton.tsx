import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../core/capabilities/files';
import type { Encoding } from '../../core/lists/read/encodings';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { useSheet } from '../../ui/sheets';

type Props = { file: PickedFile; encoding: Encoding; onChoose(encoding: Encoding): Promise<void> };

/** Lets the person correct a guessed encoding by picking the spelling that they recognize. */
export function LettersButton({ file, encoding, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const show = useSheet();

  async function choose(): Promise<void> {
    const { spellings } = await import('../../core/lists/read/decodeText');
    const options = spellings(await file.read(0, file.size)).map(({ encoding: value, words }) => ({
      value,
      label: words,
    }));
    const title = t('lists.preview.lettersQuestion');
    const chosen = await show<Encoding>({
      title,
      content: (close) => (
        <Choice label={title} labelHidden options={options} value={encoding} onChange={close} />
      ),
    });
    if (chosen) await onChoose(chosen);
  }

  return <Button label={t('lists.preview.letters')} onPress={choose} />;
}
