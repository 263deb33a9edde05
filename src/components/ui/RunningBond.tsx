import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

const JOINT_WIDTH = 4;

interface RunningBondProps {
  rowCount: number;
  columnCount: number;
  tileLength: number;
  tileWidth: number;
  color: ColorName;
  getOpacity: (rowIndex: number, columnIndex: number) => number;
}

/** The brand motif. It covers its parent, cropped to the parent's shape. */
export function RunningBond({
  rowCount,
  columnCount,
  tileLength,
  tileWidth,
  color,
  getOpacity,
}: RunningBondProps): ReactElement {
  const { colors } = useTheme();
  const pitchX = tileLength + JOINT_WIDTH;
  const pitchY = tileWidth + JOINT_WIDTH;
  const tiles = Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount + (rowIndex % 2) },
      (_column, columnIndex) => (
        <Rect
          key={`${rowIndex},${columnIndex}`}
          x={(columnIndex - (rowIndex % 2) / 2) * pitchX}
          y={rowIndex * pitchY}
          width={tileLength}
          height={tileWidth}
          rx={JOINT_WIDTH}
          fill={colors[color]}
          opacity={getOpacity(rowIndex, columnIndex)}
        />
      ),
    ),
  );
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${columnCount * pitchX - JOINT_WIDTH} ${rowCount * pitchY - JOINT_WIDTH}`}
      preserveAspectRatio="xMidYMax slice"
    >
      {tiles}
    </Svg>
  );
}
