import type { ReactElement } from 'react';
import { TabScreen } from '../../../components/screen/TabScreen';

export function HomeScreen(): ReactElement {
  return <TabScreen title="Home">{null}</TabScreen>;
}
