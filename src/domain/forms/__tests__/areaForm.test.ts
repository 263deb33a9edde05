import { buildArea, buildCutout } from '../../../../test/records';
import { parseAreaForm, parseAreaSize, toAreaFormValues } from '../areaForm';

const doorWall = toAreaFormValues(
  buildArea({
    surface: 'wall',
    lengthMm: 1900,
    widthMm: 2400,
    cutouts: [buildCutout()],
  }),
);
const corner = buildCutout({
  kind: 'corner',
  xMm: 1800,
  yMm: 2400,
  lengthMm: 1800,
  widthMm: 1500,
});
const lShapedFloor = toAreaFormValues(
  buildArea({ lengthMm: 3600, widthMm: 3900, cutouts: [corner] }),
);

describe('parseAreaSize', () => {
  test('converts metres to integers', () => {
    expect(
      parseAreaSize({ length: '4', width: '3,05', deduction: '1.001' }).value,
    ).toEqual({
      lengthMm: 4000,
      widthMm: 3050,
      deductionMm2: 1_001_000,
    });
  });

  test('reads a blank deduction as 0', () => {
    expect(
      parseAreaSize({ length: '4', width: '3', deduction: ' ' }).value
        .deductionMm2,
    ).toBe(0);
  });

  test('rejects a deduction that equals the area', () => {
    expect(
      parseAreaSize({ length: '1.1', width: '1.1', deduction: '1.21' }).errors,
    ).toEqual({
      deduction: 'Enter a deduction below the whole area of 1.21 m²',
    });
  });

  test.each(['0', '100.001'])('rejects the length %s', length => {
    expect(parseAreaSize({ length, width: '3', deduction: '' }).errors).toEqual(
      {
        length: 'Enter a length above 0, up to 100 m',
      },
    );
  });
});

describe('parseAreaForm', () => {
  test('returns a stored area unchanged', () => {
    const area = buildArea({
      lengthMm: 100_000,
      widthMm: 99_999,
      deductionMm2: 1_234_567_000,
    });
    expect(area).toMatchObject(parseAreaForm(toAreaFormValues(area)).value);
  });

  test('calls the width of a wall its height', () => {
    expect(parseAreaForm({ ...doorWall, width: '' }).errors).toEqual({
      width: 'Enter a height',
    });
  });

  test('rejects a resize that leaves a cutout outside', () => {
    expect(parseAreaForm({ ...doorWall, width: '1.9' }).errors.cutouts).toMatch(
      /^The door no longer fits/,
    );
  });

  test('rejects a deduction that, with the cutouts, leaves nothing', () => {
    expect(
      parseAreaForm({ ...doorWall, deduction: '2.96' }).errors.cutouts,
    ).toMatch(/nothing to tile/);
  });

  test('keeps a corner cutout in its corner after a resize', () => {
    expect(
      parseAreaForm({ ...lShapedFloor, length: '5' }).value.cutouts,
    ).toEqual([{ ...corner, xMm: 3200 }]);
  });

  test('rejects a resize that moves a corner onto a fixture', () => {
    const fixture = buildCutout({
      kind: 'fixture',
      xMm: 1200,
      yMm: 3000,
      lengthMm: 600,
      widthMm: 600,
    });
    expect(
      parseAreaForm({
        ...lShapedFloor,
        length: '3.5',
        cutouts: [corner, fixture],
      }).errors.cutouts,
    ).toMatch(/^The fixture overlaps the corner/);
  });
});
