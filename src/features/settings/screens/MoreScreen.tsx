import type { ReactElement } from 'react';
import { useSettings } from '../../../contexts/SettingsContext';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { TabScreenProps } from '../../../navigation/types';
import { MoreView, type MenuCounts } from './MoreScreen.view';

const readMenuCounts: Read<MenuCounts> = async ({ services, inquiries }) => ({
  serviceCount: (await services.list()).length,
  newInquiryCount: (await inquiries.countByStatus()).new,
});

export function MoreScreen({
  navigation,
}: TabScreenProps<'More'>): ReactElement {
  return (
    <MoreView
      query={useQuery(readMenuCounts)}
      currencyCode={useSettings().settings.currencyCode}
      onOpen={route => navigation.navigate(route)}
    />
  );
}
