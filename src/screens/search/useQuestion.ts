import { useEffect, useState } from 'react';
import { announce } from '../../ui/announce';

type Question = { text: string; limit: number; setText(text: string): void; showMore(): void };

/** What is typed in a search field, and how many results to list. Typing starts the list afresh. */
export function useQuestion(pageSize: number): Question {
  const [{ text, limit }, setState] = useState({ text: '', limit: pageSize });
  return {
    text,
    limit,
    setText: (typed) => setState({ text: typed, limit: pageSize }),
    showMore: () => setState({ text, limit: limit + pageSize }),
  };
}

const betweenKeysMilliseconds = 200;

export function useIsTyping(text: string): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), betweenKeysMilliseconds);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== settled;
}

const pauseMilliseconds = 900;

/** Tells the screen reader what was found once typing pauses, so as not to talk over the keys. */
export function useAnnouncementOnPause(text: string, summary: string | null): void {
  useEffect(() => {
    if (!summary) return;
    const timer = setTimeout(() => announce(summary), pauseMilliseconds);
    return () => clearTimeout(timer);
  }, [text, summary]);
}
