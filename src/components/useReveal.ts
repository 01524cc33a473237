import { createContext, useContext, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/styles';

export interface Revealer {
  /** Scrolls as little as shows all of a field, or else its end, where its text and message are. */
  reveal: (field: View) => void;
  /** Keeps a field in view as the keyboard takes the room, until told to stop. */
  follow: (field: View) => () => void;
}

export const RevealContext = createContext<Revealer | null>(null);

/** Null outside a scrolling page. */
export function useRevealer(): Revealer | null {
  return useContext(RevealContext);
}

interface Scrolling extends ScrollViewProps {
  ref: (scroller: ScrollView | null) => void;
}

/** A revealer, and the props for the scroll view that it moves. */
export function useScrolling(): [Revealer, Scrolling] {
  const now = useRef({
    scroller: null as ScrollView | null,
    followed: null as View | null,
    offset: 0,
    height: 0,
  });

  return useMemo(() => {
    function reveal(field: View | null): void {
      const { scroller } = now.current;
      // React Native's types leave this method out.
      const content = (scroller as { getInnerViewRef?: () => View } | null)?.getInnerViewRef?.();
      if (!content || now.current.height === 0) return;
      field?.measureLayout(content, (_x, top, _width, fieldHeight) => {
        const { offset, height } = now.current;
        const y = Math.max(Math.min(offset, top), top + fieldHeight + space.sm - height);
        if (y !== offset) scroller?.scrollTo({ y, animated: false });
      });
    }

    function follow(field: View): () => void {
      now.current.followed = field;
      reveal(field);
      return () => {
        if (now.current.followed === field) now.current.followed = null;
      };
    }

    const scrolling: Scrolling = {
      ref: (scroller) => {
        now.current.scroller = scroller;
      },
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        now.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        now.current.height = nativeEvent.layout.height;
        reveal(now.current.followed);
      },
    };
    return [{ reveal, follow }, scrolling];
  }, []);
}
