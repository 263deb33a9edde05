import type { ReactElement } from 'react';
import { TabScreen } from '../../../components/screen/TabScreen';

export function QuoteListScreen(): ReactElement {
  return <TabScreen title="QuoteList">{null}</TabScreen>;
}
