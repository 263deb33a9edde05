import type { ReactElement } from 'react';
import { TabScreen } from '../../../components/screen/TabScreen';

export function ToolkitScreen(): ReactElement {
  return <TabScreen title="Toolkit">{null}</TabScreen>;
}
