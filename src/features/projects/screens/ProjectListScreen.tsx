import type { ReactElement } from 'react';
import { TabScreen } from '../../../components/screen/TabScreen';

export function ProjectListScreen(): ReactElement {
  return <TabScreen title="ProjectList">{null}</TabScreen>;
}
