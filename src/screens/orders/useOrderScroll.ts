import { createRef, useState, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

export type ScrollTarget = 'incompleteLine' | 'payments';

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

export interface OrderScroll {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** The view that holds all the scrolling content. */
  contentRef: ViewRef;
  targetRefs: Record<ScrollTarget, ViewRef>;
  scrollToTarget: (target: ScrollTarget) => void;
}

function createOrderScroll(): OrderScroll {
  const scrollViewRef: OrderScroll['scrollViewRef'] = createRef();
  const contentRef: ViewRef = createRef();
  const targetRefs: OrderScroll['targetRefs'] = {
    incompleteLine: createRef(),
    payments: createRef(),
  };

  function scrollToTarget(target: ScrollTarget): void {
    if (contentRef.current) {
      targetRefs[target].current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y }),
      );
    }
  }

  return { scrollViewRef, contentRef, targetRefs, scrollToTarget };
}

export function useOrderScroll(): OrderScroll {
  const [scroll] = useState(createOrderScroll);
  return scroll;
}
