import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { TabScreen } from '../../../components/screen/TabScreen';
import { Logo } from '../../../components/ui/Logo';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../domain/numberFormat';
import type { CurrencyCode } from '../../../domain/types';
import type { QueryState } from '../../../hooks/useQuery';
import { MenuGroup } from '../components/MenuGroup';
import { styles } from './MoreScreen.styles';

export interface MenuCounts {
  serviceCount: number;
  newInquiryCount: number;
}

interface MoreViewProps {
  query: QueryState<MenuCounts>;
  currencyCode: CurrencyCode;
  onOpen: (
    route:
      'Company' | 'ServiceList' | 'InquiryList' | 'InquiryForm' | 'Settings',
  ) => void;
}

export function MoreView({
  query,
  currencyCode,
  onOpen,
}: MoreViewProps): ReactElement {
  // The rows work without their counts, so a failed read only omits the figures.
  const counts = query.status === 'ready' ? query.data : null;
  return (
    <TabScreen title="More">
      <PageScrollView>
        <MenuGroup title="Business">
          <MenuRow
            icon="storefront-outline"
            label="Company"
            onPress={() => onOpen('Company')}
          />
          <MenuRow
            icon="toolbox-outline"
            label="Services"
            value={
              counts?.serviceCount
                ? formatNumber(counts.serviceCount)
                : undefined
            }
            onPress={() => onOpen('ServiceList')}
          />
          <MenuRow
            icon="inbox-outline"
            label="Inquiries"
            badge={
              counts?.newInquiryCount
                ? {
                    label: `${formatNumber(counts.newInquiryCount)} new`,
                    tone: 'primary',
                  }
                : undefined
            }
            onPress={() => onOpen('InquiryList')}
          />
          <MenuRow
            icon="message-plus-outline"
            label="Inquiry form"
            onPress={() => onOpen('InquiryForm')}
          />
        </MenuGroup>
        <MenuGroup title="App">
          <MenuRow
            icon="cog-outline"
            label="Settings"
            value={`${currencyCode} · metric`}
            onPress={() => onOpen('Settings')}
          />
        </MenuGroup>
        <View style={styles.footer}>
          <Logo />
          <Text variant="meta" color="muted" align="center">
            Your records stay on this phone.
          </Text>
        </View>
      </PageScrollView>
    </TabScreen>
  );
}
