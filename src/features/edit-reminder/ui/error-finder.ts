import { type FieldErrors, get } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

/** Leaves the field before it in view, so that the person keeps their place. */
const ROOM_ABOVE = 160;

type Holder<Held> = (held: Held | null) => void;

/** Scrolls to the topmost error. Focus alone misses a picker, and a field that already has it. */
export interface ErrorFinder {
  scroller: Holder<Pick<ScrollView, 'scrollTo'>>;
  content: Holder<View>;
  /** Marks the view in which these fields stand. */
  place(...fieldPaths: string[]): Holder<View>;
  reveal(errors: FieldErrors): void;
}

export function createErrorFinder(): ErrorFinder {
  let scroller: Pick<ScrollView, 'scrollTo'> | null = null;
  let content: View | null = null;
  const places = new Map<string, View | null>();
  return {
    scroller: (held) => void (scroller = held),
    content: (held) => void (content = held),
    place:
      (...fieldPaths) =>
      (held) =>
        fieldPaths.forEach((path) => places.set(path, held)),
    reveal(errors) {
      let topmost = Infinity;
      for (const [path, view] of places) {
        if (!content || !get(errors, path)) continue;
        view?.measureLayout(content, (_, top) => {
          topmost = Math.min(topmost, top);
          scroller?.scrollTo({ y: Math.max(0, topmost - ROOM_ABOVE), animated: false });
        });
      }
    },
  };
}
