import {
  buildCalculation,
  buildEstimateInput,
  RECORD_DATE,
} from '../../../../test/records';
import { openTestRepository, openWithProject } from '../openTestRepository';

test('lists history newest first with the project name', async () => {
  const { repository, projectId } = await openWithProject();
  await repository.calculations.save(buildCalculation({ projectId }));
  await repository.calculations.save(buildCalculation());
  expect(
    (await repository.calculations.list({ search: 'bath' })).rows,
  ).toMatchObject([{ projectName: '' }, { projectName: 'Harbour Lettings' }]);
});

test('gets the latest calculation of a currency, ignoring samples', async () => {
  const repository = await openTestRepository();
  const latest = buildCalculation();
  for (const calculation of [
    buildCalculation(),
    latest,
    buildCalculation({ currencyCode: 'JPY' }),
  ]) {
    await repository.calculations.save(calculation);
  }
  await repository.loadSamples({ today: RECORD_DATE, currencyCode: 'EUR' });
  expect(await repository.calculations.getLatest('EUR')).toEqual(latest);
});

test('lists each recent tile once, without prices in other currencies', async () => {
  const repository = await openTestRepository();
  await repository.calculations.save(buildCalculation());
  await repository.calculations.save(
    buildCalculation({
      currencyCode: 'JPY',
      inputs: buildEstimateInput({ tileName: 'Slate' }),
    }),
  );
  await repository.calculations.save(
    buildCalculation({ inputs: buildEstimateInput({ boxPriceMinor: 4000 }) }),
  );
  expect(await repository.calculations.listRecentTiles('EUR')).toMatchObject([
    { boxPriceMinor: 4000 },
    { tileName: 'Slate', boxPriceMinor: null },
  ]);
});
