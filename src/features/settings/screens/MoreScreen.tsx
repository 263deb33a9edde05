import type { ReactElement } from 'react';
import { TabScreen } from '../../../components/screen/TabScreen';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Section } from '../../../components/ui/Section';
import type { TabScreenProps } from '../../../navigation/types';

export function MoreScreen({
  navigation,
}: TabScreenProps<'More'>): ReactElement {
  return (
    <TabScreen title="More">
      <Section isList>
        <MenuRow
          label="Services"
          onPress={() => navigation.navigate('ServiceList')}
        />
      </Section>
    </TabScreen>
  );
}
