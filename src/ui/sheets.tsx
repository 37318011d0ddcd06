// One host shows every sheet, since iOS cannot present a modal beside another.
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button, type ButtonKind } from './Button';
import { LastPressedContext, moveFocusTo } from './focus';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space } from './theme';

export type SheetRequest<Answer> = {
  title: string;
  cancelLabel?: string;
  keepsFocus?: boolean;
  /** Called once. Contents that change keep their own state. */
  content(close: (answer: Answer | null) => void): ReactNode;
};

/** Resolves with the answer, or null if cancelled, once the sheet has gone. */
export type ShowSheet = <Answer>(request: SheetRequest<Answer>) => Promise<Answer | null>;

type OpenSheet = Omit<SheetRequest<unknown>, 'content'> & {
  key: number;
  body: ReactNode;
  cancel(): void;
};

/** iOS needs a moment to take a modal down before a screen, picker or modal can follow. */
const closingMilliseconds = Platform.OS === 'ios' ? 80 : 0;

let sheetCount = 0;

const SheetsContext = createContext<readonly OpenSheet[]>([]);
const ShowContext = createContext<ShowSheet>(() => Promise.reject(new Error('No SheetProvider.')));

export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<readonly OpenSheet[]>([]);
  const answers = useRef<(() => void)[]>([]);
  useEffect(() => {
    for (const give of answers.current.splice(0)) setTimeout(give, closingMilliseconds);
  }, [open]);
  const show = useCallback<ShowSheet>(
    ({ content, ...words }) =>
      new Promise((resolve) => {
        // A sheet hears of the keyboard only when it next opens.
        Keyboard.dismiss();
        const key = sheetCount++;
        const close: Parameters<typeof content>[0] = (answer) => {
          setOpen((sheets) => sheets.filter((sheet) => sheet.key !== key));
          answers.current.push(() => resolve(answer));
        };
        const sheet = { ...words, key, body: content(close), cancel: () => close(null) };
        setOpen((sheets) => [...sheets, sheet]);
      }),
    [],
  );
  return (
    <ShowContext value={show}>
      <SheetsContext value={open}>{children}</SheetsContext>
    </ShowContext>
  );
}

/** Draws the newest sheet. Those under it keep their state. */
export function SheetHost(): ReactNode {
  const open = use(SheetsContext);
  const top = open.at(-1);
  if (!top) return null;
  return (
    <Sheet
      title={top.title}
      cancelLabel={top.cancelLabel}
      keepsFocus={top.keepsFocus}
      onCancel={top.cancel}
    >
      {open.map((sheet) => (
        <View key={sheet.key} style={{ gap: space.snug, display: sheet === top ? 'flex' : 'none' }}>
          {sheet.body}
        </View>
      ))}
    </Sheet>
  );
}

/** Shows sheets for this screen. Focus comes back after one, and leaving the screen cancels it. */
export function useSheet(): ShowSheet {
  const show = use(ShowContext);
  const lastPressed = use(LastPressedContext);
  const navigation = use(NavigationContext);
  const cancels = useRef(new Set<() => void>());

  const isGone = useRef(false);

  useEffect(() => {
    isGone.current = false;
    const cancelAll = (): void => cancels.current.forEach((cancel) => cancel());
    const stopListening = navigation?.addListener('blur', cancelAll);
    return () => {
      isGone.current = true;
      stopListening?.();
      cancelAll();
    };
  }, [navigation]);

  return useCallback<ShowSheet>(
    async (request) => {
      if (isGone.current) return null;
      let cancel = (): void => {};
      const answer = await show({
        ...request,
        content(close: Parameters<typeof request.content>[0]) {
          cancel = () => close(null);
          cancels.current.add(cancel);
          return request.content(close);
        },
      });
      cancels.current.delete(cancel);
      moveFocusTo(lastPressed?.current ?? null);
      return answer;
    },
    [show, lastPressed],
  );
}

export type Question<Answer> = {
  title: string;
  message?: string;
  answers: readonly { value: Answer; label: string; kind?: ButtonKind }[];
  cancelLabel?: string;
};

/** Asks a question whose answers are buttons. */
export function useAsk(): <const Answer>(question: Question<Answer>) => Promise<Answer | null> {
  const show = useSheet();
  return useCallback(
    <Answer,>({ message, answers, ...words }: Question<Answer>) =>
      show<Answer>({
        ...words,
        content: (close) => (
          <>
            {message ? <Text>{message}</Text> : null}
            {answers.map(({ value, ...button }) => (
              <Button key={button.label} {...button} onPress={() => close(value)} />
            ))}
          </>
        ),
      }),
    [show],
  );
}
