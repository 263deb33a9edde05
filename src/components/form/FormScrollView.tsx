import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

/** Leaves space for a row's error message below the field. */
const MARGIN = 48;

type ViewRef = RefObject<View | null>;

/** Scrolls to `view`, and keeps it visible until the returned function is called. */
type RevealView = (view: ViewRef) => () => void;

const RevealContext = createContext<RevealView>(() => () => {});

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the active field visible, also when the keyboard shrinks the viewport. */
export function FormScrollView({
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const activeView = useRef<ViewRef>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollToActiveView = useCallback(() => {
    const view = activeView.current?.current;
    if (!view || !content.current) {
      return;
    }
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const { offset, height: viewportHeight } = viewport.current;
      const offsetShowingBottom = top + height + MARGIN - viewportHeight;
      const offsetShowingTop =
        top - Math.min(MARGIN, Math.max(0, viewportHeight - height));
      const y = Math.min(
        Math.max(offset, offsetShowingBottom),
        offsetShowingTop,
      );
      scrollView.current?.scrollTo({ y: Math.max(0, y) });
    });
  }, []);

  const revealView = useCallback<RevealView>(
    view => {
      activeView.current = view;
      scrollToActiveView();
      return () => {
        activeView.current = null;
      };
    },
    [scrollToActiveView],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToActiveView}
      scrollEventThrottle={32}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollToActiveView();
      }}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

export function useRevealView(): RevealView {
  return useContext(RevealContext);
}
