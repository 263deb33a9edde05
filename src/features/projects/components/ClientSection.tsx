import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import type { Project } from '../../../domain/types';

export function ClientSection({ project }: { project: Project }): ReactElement {
  const details = [
    { label: 'Name', value: project.clientName },
    { label: 'Phone', value: project.clientPhone },
    { label: 'Email', value: project.clientEmail },
    { label: 'Site address', value: project.siteAddress },
    { label: 'Notes', value: project.notes },
  ].filter(({ value }) => value !== '');
  return (
    <Section title="Client">
      {details.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="input" selectable>
            {value}
          </Text>
        </View>
      ))}
    </Section>
  );
}
