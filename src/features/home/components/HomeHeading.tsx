import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface HomeHeadingProps {
  title: string;
  /** Completes the accessible name "See all …". */
  pluralNoun: string;
  onSeeAll: () => void;
}

export function HomeHeading({
  title,
  pluralNoun,
  onSeeAll,
}: HomeHeadingProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Button
        variant="text"
        label="See all"
        accessibleLabel={`See all ${pluralNoun}`}
        onPress={onSeeAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.s,
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
  },
  title: { flex: 1 },
});
