import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useDialogs } from '../../contexts/DialogContext';
import { createEmailUrl, createPhoneUrl } from '../../domain/contact';
import { IconButton } from '../ui/IconButton';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
}

export function ContactButtons({
  phone,
  email,
}: ContactButtonsProps): ReactElement {
  const { openUrl } = useDependencies();
  const { showMessage } = useDialogs();

  function callPhone(number: string): void {
    openUrl(createPhoneUrl(number)).catch(() =>
      showMessage(
        'No phone app',
        `This device cannot make calls. The number is ${number}.`,
      ),
    );
  }

  function composeEmail(address: string): void {
    openUrl(createEmailUrl(address)).catch(() =>
      showMessage(
        'No mail app',
        `This device has no mail app. The address is ${address}.`,
      ),
    );
  }

  return (
    <View style={styles.row}>
      {phone ? (
        <IconButton
          variant="tinted"
          icon="phone-outline"
          label={`Call ${phone}`}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {email ? (
        <IconButton
          variant="tinted"
          icon="email-outline"
          label={`Email ${email}`}
          onPress={() => composeEmail(email)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
