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
import { useInvalidFields, type ViewInstance } from './InvalidFieldsProvider';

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

/** Centres the topmost of `frames`, unless all of it is already visible. */
function revealTopmostFrame(
  scrollView: ScrollViewInstance | null,
  frames: ReadonlySet<ViewInstance>,
): void {
  const content = scrollView?.getInnerViewRef();
  if (!scrollView || !content || frames.size === 0) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const [field] = [...frames]
    .map(frame => frame.getBoundingClientRect())
    .sort((first, second) => first.top - second.top);
  if (field.top < viewport.top || field.bottom > viewport.bottom) {
    const offset = field.top - content.getBoundingClientRect().top;
    scrollView.scrollTo({
      y: Math.max(0, offset - (viewport.height - field.height) / 2),
    });
  }
}

/**
 * A scroll view for text fields. Once the keyboard has shortened it, it scrolls the focused field
 * into view, which iOS does not do for a multiline field. After a refused save, it scrolls to the
 * first invalid field.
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

  const invalidFields = useInvalidFields();
  useEffect(() => {
    if (invalidFields && invalidFields.revealCount > 0) {
      revealTopmostFrame(scrollViewRef.current, invalidFields.frames);
    }
  }, [invalidFields]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
    />
  );
}
