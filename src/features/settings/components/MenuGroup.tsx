import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface MenuGroupProps {
  title: string;
  children: ReactNode;
}

export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  return (
    <Section isList>
      <Text
        role="heading"
        variant="metaStrong"
        color="muted"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.l,
    paddingTop: spacing.l,
    paddingBottom: spacing.xs,
  },
});
