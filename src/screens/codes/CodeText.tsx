import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';

/** Always six dots, so that the mask does not give the length away. */
const mask = '••••••';

/** Words for a code, character by character, so that 4471 is not read as a number. */
export function useSpokenCode(): (code: string) => string {
  const { t } = useTranslation();
  return (code) => {
    const characters = [...code].map((character) => {
      if (/\s/.test(character)) return t('codes.space');
      return /\p{Lu}/u.test(character) ? t('codes.capital', { letter: character }) : character;
    });
    return t('codes.spoken', { characters: characters.join(', ') });
  };
}

/** A code, or with null its mask. */
export function CodeText({ code }: { code: string | null }): ReactNode {
  const { t } = useTranslation();
  const spoken = useSpokenCode();
  return (
    // As an image, since only then does a browser speak the label in place of the text.
    <View accessible role="img" aria-label={code === null ? t('codes.hidden') : spoken(code)}>
      <Text kind="answer" face="code">
        {code ?? mask}
      </Text>
    </View>
  );
}
