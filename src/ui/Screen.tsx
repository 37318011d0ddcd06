import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusableByScript, LastPressedContext, moveFocusTo } from './focus';
import { Icon } from './Icon';
import { Text } from './Text';
import { columnWidth, radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useFieldInView } from './useFieldInView';

type FrameProps = {
  title: string;
  /** Stays in view below the page and above the keyboard. Keep it to a message and a button. */
  footer?: ReactNode;
  /** Leaves focus with a field that takes it itself. */
  keepsFocus?: boolean;
  children?: ReactNode;
};

type ScreenProps = FrameProps & {
  /** Turn it off while a finger is dragging something on the page. */
  scrollEnabled?: boolean;
  scrollRef?: RefObject<ScrollViewInstance | null>;
};

/** A scrolling page under its title, with Back where there is somewhere to go back to. */
export function Screen({ children, scrollEnabled, scrollRef, ...frame }: ScreenProps): ReactNode {
  const heading = useRef<HostInstance>(null);
  const ownScroll = useRef<ScrollViewInstance>(null);
  const scroll = scrollRef ?? ownScroll;
  useFieldInView(() => scroll.current);
  return (
    <Frame {...frame} heading={heading}>
      <ScrollView
        ref={scroll}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.spaced]}
      >
        <Header title={frame.title} heading={heading} />
        {children}
      </ScrollView>
    </Frame>
  );
}

type ListScreenProps<Entry> = FrameProps & {
  entries: readonly Entry[];
  keyOf(entry: Entry): string;
  renderEntry(entry: Entry, index: number): ReactNode;
  /** Drawn after the last entry. The children come before the first. */
  after?: ReactNode;
  /** How many entries the first screenful can show. */
  firstEntries?: number;
  scrollEnabled?: boolean;
};

/** A screen whose list may be long, so only the entries near the eye are drawn. */
export function ListScreen<Entry>(props: ListScreenProps<Entry>): ReactNode {
  const {
    entries,
    keyOf,
    renderEntry,
    after,
    firstEntries = 8,
    scrollEnabled,
    children,
    ...frame
  } = props;
  const heading = useRef<HostInstance>(null);
  return (
    <Frame {...frame} heading={heading}>
      <FlatList
        data={entries}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={styles.entry}>{renderEntry(item, index)}</View>
        )}
        initialNumToRender={firstEntries}
        windowSize={5}
        removeClippedSubviews={false}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
        ListHeaderComponent={
          <View style={[styles.spaced, styles.beforeEntries]}>
            <Header title={frame.title} heading={heading} />
            {children}
          </View>
        }
        ListFooterComponent={
          after ? <View style={[styles.spaced, styles.afterEntries]}>{after}</View> : undefined
        }
      />
    </Frame>
  );
}

type Heading = { heading: RefObject<HostInstance | null> };

function Frame({ footer, keepsFocus, heading, children }: FrameProps & Heading): ReactNode {
  const { colours } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const lastPressed = useRef<HostInstance>(null);
  const isTab = navigation?.getState()?.type === 'tab';

  useEffect(() => {
    const focus = (): void =>
      moveFocusTo(lastPressed.current ?? (keepsFocus ? null : heading.current));
    focus();
    const stack = navigation as NativeStackNavigationProp<ParamListBase> | undefined;
    const stops = [
      stack?.addListener('focus', focus),
      // A phone's screen reader picks its own first element when the slide ends.
      isTab ? null : stack?.addListener('transitionEnd', ({ data }) => data.closing || focus()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, heading, keepsFocus, isTab]);

  return (
    <LastPressedContext value={lastPressed}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.fill, { backgroundColor: colours.page }]}
      >
        <View
          style={[
            styles.fill,
            { marginTop: top, marginLeft: left, marginRight: right },
            !isTab && { marginBottom: bottom },
          ]}
        >
          {children}
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </KeyboardAvoidingView>
    </LastPressedContext>
  );
}

/** At the largest text it scrolls, and then the keyboard can reach it to do so. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={[styles.footer, { borderColor: colours.hairline }]}>
      <ScrollView
        tabIndex={contentHeight > frameHeight + 1 ? 0 : undefined}
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.footerColumn]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

function Header({ title, heading }: { title: string } & Heading): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = use(NavigationContext);
  return (
    <View>
      {navigation?.getState()?.type === 'stack' ? (
        <Touchable
          aria-label={t('common.back')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
          style={styles.back}
        >
          <Icon points icon={ChevronLeft} colour={colours.primary} />
          <Text face="bold" tone="primary">
            {t('common.back')}
          </Text>
        </Touchable>
      ) : null}
      <Text kind="title" ref={heading} {...focusableByScript}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: columnWidth,
    alignSelf: 'center',
    padding: space.gap,
    paddingBottom: space.wide,
  },
  spaced: { gap: space.gap },
  beforeEntries: { paddingBottom: space.snug },
  entry: { paddingBottom: space.snug },
  afterEntries: { paddingTop: space.hair },
  footer: { maxHeight: '45%', borderTopWidth: 1 },
  footerColumn: { gap: space.tight, paddingTop: space.snug, paddingBottom: space.snug },
  back: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    marginTop: -space.tight,
    marginStart: -space.hair,
    paddingEnd: space.gap,
    borderRadius: radius,
  },
});
