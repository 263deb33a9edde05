import { getElement, toMillimetres, toRectangleMm } from './geometry';
import type { Grid } from './grid';
import type { Pair } from './pairing';
import type { CutBlock, Piece } from './pieces';
import type { CutListEntry, SharedTile } from './types';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

interface CutList {
  entries: CutListEntry[];
  getLetter: (piece: Piece) => string;
}

/** 0 → "A", 25 → "Z", 26 → "AA". */
export function formatLetter(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatLetter(prefixIndex);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

function compareLetters(first: string, second: string): number {
  return (
    first.length - second.length ||
    Number(first > second) - Number(first < second)
  );
}

/** Equal for rectangles of one size in whole millimetres, and for identical notched pieces. */
function getPieceKey(grid: Grid, piece: Piece): string {
  if (piece.notches.length > 0) {
    return JSON.stringify([piece.length, piece.width, piece.notches]);
  }
  const formatSize = (size: number, tileSize: number): string =>
    size === tileSize ? 'uncut' : String(Math.floor(toMillimetres(size)));
  return JSON.stringify([
    formatSize(piece.length, grid.x.tileSize),
    formatSize(piece.width, grid.y.tileSize),
  ]);
}

/** Rectangular pieces come first, the most numerous at the top. */
function compareEntries(first: CutListEntry, second: CutListEntry): number {
  return (
    first.notches.length - second.notches.length ||
    second.pieceCount - first.pieceCount ||
    second.lengthMm - first.lengthMm ||
    second.widthMm - first.widthMm
  );
}

export function createCutList(
  grid: Grid,
  blocks: readonly CutBlock[],
): CutList {
  const entriesByKey = new Map<string, CutListEntry>();
  const entriesByPiece = new Map<Piece, CutListEntry>();
  for (const { pieces } of blocks) {
    for (const piece of pieces) {
      const key = getPieceKey(grid, piece);
      const entry = entriesByKey.get(key) ?? {
        letter: '',
        lengthMm: Infinity,
        widthMm: Infinity,
        pieceCount: 0,
        notches: piece.notches.map(toRectangleMm),
      };
      entry.lengthMm = Math.min(entry.lengthMm, toMillimetres(piece.length));
      entry.widthMm = Math.min(entry.widthMm, toMillimetres(piece.width));
      entry.pieceCount += piece.count;
      entriesByKey.set(key, entry);
      entriesByPiece.set(piece, entry);
    }
  }
  const entries = [...entriesByKey.values()].sort(compareEntries);
  entries.forEach((entry, index) => {
    entry.letter = formatLetter(index);
  });
  const getLetter = (piece: Piece): string => {
    const entry = entriesByPiece.get(piece);
    if (!entry) {
      throw new RangeError('piece is not an element of blocks');
    }
    return entry.letter;
  };
  return { entries, getLetter };
}

export function listSharedTiles(
  cutList: CutList,
  blocks: readonly CutBlock[],
  pairs: readonly Pair<Piece>[],
): SharedTile[] {
  const sharedTiles = new Map<string, SharedTile>();
  const addTiles = (
    kind: SharedTile['kind'],
    pieces: Piece[],
    count: number,
  ): void => {
    const letters = pieces.map(cutList.getLetter).sort(compareLetters);
    const key = `${letters.join()} ${kind}`;
    const tileCount = (sharedTiles.get(key)?.tileCount ?? 0) + count;
    sharedTiles.set(key, { letters, tileCount, kind });
  };
  for (const pair of pairs) {
    addTiles(pair.axis, [pair.larger, pair.smaller], pair.count);
  }
  for (const block of blocks.filter(({ pieces }) => pieces.length > 1)) {
    addTiles('split', block.pieces, getElement(block.pieces, 0).count);
  }
  return [...sharedTiles.values()].sort(
    (first, second) => second.tileCount - first.tileCount,
  );
}
