import { useMemo, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStrings } from '../../strings/i18n';
import { flowing } from '../../ui/direction';
import { ThemeProvider, useTheme } from '../../ui/theme';

type Props = { languageTag: string; children: ReactNode };

/** What any screen needs, even before a home is open: words, a theme and the safe area. */
export function Shell({ languageTag, children }: Props): ReactNode {
  const strings = useMemo(() => createStrings(languageTag), [languageTag]);
  return (
    <I18nextProvider i18n={strings}>
      <SafeAreaProvider>
        <ThemeProvider>
          <Paper>{children}</Paper>
        </ThemeProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

function Paper({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colours, dark } = useTheme();
  return (
    <View {...flowing(t('common.direction'))} style={{ flex: 1, backgroundColor: colours.page }}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}
