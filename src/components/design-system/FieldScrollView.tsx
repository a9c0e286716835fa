import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

type ScrollViewInstance = ComponentRef<typeof ScrollView>;

/** Leaves room for the label above the input and for the error below it. */
const FIELD_MARGIN_PT = 28;

function revealFocusedField(scrollView: ScrollViewInstance | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!scrollView || !input || !content?.contains(input)) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const field = input.getBoundingClientRect();
  // A field that is taller than the viewport keeps its top visible.
  const distance = Math.min(
    field.bottom + FIELD_MARGIN_PT - viewport.bottom,
    field.top - viewport.top,
  );
  if (distance > 0) {
    const offset = viewport.top - content.getBoundingClientRect().top;
    scrollView.scrollTo({ y: offset + distance });
  }
}

/**
 * A scroll view for text fields. Once the keyboard has shortened it, it scrolls the focused field
 * into view, which iOS does not do for a multiline field.
 */
export function FieldScrollView({
  ref,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useImperativeHandle(ref, () => scrollViewRef.current!, []);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
    />
  );
}
