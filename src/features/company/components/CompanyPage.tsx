import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { spacing } from '../../../theme/tokens';
import { COMPANY_PAGES, type CompanyTab } from '../companyPages';

interface CompanyPageProps {
  tab: CompanyTab;
  isEmpty: boolean;
  isEditing: boolean;
  onEditPress: () => void;
  onAdd: () => void;
  children: ReactNode;
}

/** One tab's content under its heading and Edit button, or its empty state. */
export function CompanyPage({
  tab,
  isEmpty,
  isEditing,
  onEditPress,
  onAdd,
  children,
}: CompanyPageProps): ReactElement {
  const page = COMPANY_PAGES[tab];
  if (isEmpty) {
    return (
      <EmptyState
        isInline
        title={page.emptyTitle}
        message={page.prompt}
        actionLabel={page.addLabel}
        onAction={onAdd}
      />
    );
  }
  return (
    <View style={styles.page}>
      <Section
        title={page.heading}
        action={
          <Button
            variant="text"
            label={isEditing ? 'Done' : 'Edit'}
            onPress={onEditPress}
          />
        }
      >
        {children}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: spacing.s },
});
