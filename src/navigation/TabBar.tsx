import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../theme/createStylesHook';
import { size, spacing } from '../theme/tokens';
import type { TabParams } from './params/tabs';

const TABS: {
  name: keyof TabParams;
  icon: IconName;
  selectedIcon: IconName;
}[] = [
  { name: 'Home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  {
    name: 'Projects',
    icon: 'clipboard-text-outline',
    selectedIcon: 'clipboard-text',
  },
  {
    name: 'Quotes',
    icon: 'file-document-outline',
    selectedIcon: 'file-document',
  },
  {
    name: 'Toolkit',
    icon: 'calculator-variant-outline',
    selectedIcon: 'calculator-variant',
  },
  {
    name: 'More',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
];

interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: keyof TabParams) => void;
}

export function TabBar({ selectedName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            isSelected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? selectedIcon : icon}
              size={24}
              color={color}
            />
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: size.bar,
    paddingVertical: spacing.xs,
  },
}));
