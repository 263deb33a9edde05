import {
  EXPECTED_SHARED_TEXT,
  runReferenceJob,
} from '../test/referenceJobFlow';
import { expect, test } from './fixtures';

test('a job goes from inquiry to shared quote with nothing typed twice', async ({
  page,
  user,
}) => {
  await user.pressButton('Start empty');
  await runReferenceJob(user);
  // The preview shares by copying to the clipboard.
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    EXPECTED_SHARED_TEXT,
  );
});
