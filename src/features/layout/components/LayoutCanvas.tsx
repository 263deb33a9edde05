import { useMemo, type ReactElement } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from '../../../components/ui/Text';
import {
  describeDrawing,
  planLayout,
  type AreaLayout,
  type LayoutOrigin,
  type PlannedArea,
} from '../../../domain/layout';
import { formatMetres } from '../../../domain/numberFormat';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { createFrame, type Frame } from '../drawing/frame';
import { getMargins, LayoutSvg } from '../drawing/LayoutSvg';
import { Legend } from '../drawing/Legend';
import { getJointStride } from '../drawing/paths';
import { useGridDrag } from '../hooks/useGridDrag';
import { LayoutFigures } from './LayoutFigures';

const GUTTER = spacing.s;

interface LayoutCanvasProps {
  area: PlannedArea;
  layout: AreaLayout;
  isSearching: boolean;
  /** Only then does the drawing take touches from the scroll views. */
  isMoving: boolean;
  onMove: (origin: LayoutOrigin) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

function listScaleNotes(
  area: PlannedArea,
  frame: Frame,
  isScrollable: boolean,
  stride: number,
): string[] {
  return [
    isScrollable &&
      `Swipe sideways to see all ${formatMetres(area.lengthMm)} m.`,
    frame.scaleX !== frame.scaleY &&
      'The short side is drawn larger than scale.',
    stride > 1 && `Each drawn tile stands for ${stride} × ${stride} tiles.`,
  ].filter(note => note !== false);
}

function SearchIndicator(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Finding the best start"
      style={styles.indicator}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label" color="primary">
        Finding the best start
      </Text>
    </View>
  );
}

/** The drawing and its figures. Nothing else renders during a drag. */
export function LayoutCanvas({
  area,
  layout,
  isSearching,
  isMoving,
  onMove,
  onDraggingChange,
}: LayoutCanvasProps): ReactElement {
  const styles = useStyles();
  const { left, right } = getMargins(layout.input);
  const availableWidth =
    useWindowDimensions().width - 2 * GUTTER - left - right;
  const frame = useMemo(
    () => createFrame(area, availableWidth),
    [area, availableWidth],
  );
  const { handlers, draggedOrigin } = useGridDrag({
    frame,
    input: layout.input,
    onMove,
    onDraggingChange,
  });
  const input = draggedOrigin
    ? { ...layout.input, ...draggedOrigin }
    : layout.input;
  const plan = draggedOrigin ? planLayout(input) : layout.plan;
  const isScrollable = Math.floor(frame.width) > availableWidth;
  const notes = listScaleNotes(
    area,
    frame,
    isScrollable && !isMoving,
    getJointStride(frame, input),
  );

  return (
    <>
      <View style={styles.canvas}>
        <ScrollView
          horizontal
          scrollEnabled={isScrollable && !isMoving}
          tabIndex={isScrollable ? 0 : undefined}
          contentContainerStyle={styles.scrollContent}
        >
          <View
            accessible
            role="img"
            aria-label={describeDrawing(layout, area.surface)}
            style={isSearching && styles.outdated}
            {...(isMoving && !isSearching ? handlers : {})}
          >
            <View style={styles.untouchable}>
              <LayoutSvg
                frame={frame}
                area={area}
                input={input}
                hasLetters={!draggedOrigin}
              />
            </View>
          </View>
        </ScrollView>
        <Legend />
        {notes.length > 0 && (
          <Text
            variant="caption"
            color="muted"
            align="center"
            style={styles.notes}
          >
            {notes.join(' ')}
          </Text>
        )}
        {isSearching && (
          <View style={styles.overlay}>
            <SearchIndicator />
          </View>
        )}
      </View>
      <LayoutFigures plan={isSearching ? null : plan} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  canvas: { marginHorizontal: -spacing.l, gap: spacing.xs },
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  untouchable: { pointerEvents: 'none' },
  outdated: { opacity: 0.35 },
  notes: { paddingHorizontal: spacing.l },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
  },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.smallCard,
    backgroundColor: colors.tint,
  },
}));
