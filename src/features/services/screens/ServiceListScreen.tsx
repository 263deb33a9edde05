import type { ReactElement } from 'react';
import type { Service } from '../../../domain/types';
import { useQuery, type Read } from '../../../hooks/useQuery';
import type { StackScreenProps } from '../../../navigation/types';
import { ServiceListView } from './ServiceListScreen.view';

const readServices: Read<Service[]> = ({ services }) => services.list();

export function ServiceListScreen({
  navigation,
}: StackScreenProps<'ServiceList'>): ReactElement {
  return (
    <ServiceListView
      query={useQuery(readServices)}
      onOpen={serviceId => navigation.navigate('ServiceForm', { serviceId })}
      onCreate={() => navigation.navigate('ServiceForm')}
      onBack={navigation.goBack}
    />
  );
}
