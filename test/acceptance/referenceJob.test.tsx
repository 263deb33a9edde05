import { screen } from '@testing-library/react-native';
import {
  EXPECTED_COUNTS,
  EXPECTED_SHARED_TEXT,
  runReferenceJob,
} from '../referenceJobFlow';
import { createPhone, launchApp } from '../renderApp';
import * as userActions from '../userActions';

test('a job goes from inquiry to shared quote with nothing typed twice', async () => {
  const phone = await createPhone();
  await launchApp(phone);
  const counts = await runReferenceJob({
    ...userActions,
    expectText: text => expect(screen.getAllByText(text)).not.toHaveLength(0),
  });
  expect(phone.shareText.mock.calls[0][0].message).toBe(EXPECTED_SHARED_TEXT);
  expect(counts).toEqual(EXPECTED_COUNTS);
});
