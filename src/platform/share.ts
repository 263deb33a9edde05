import { Share } from 'react-native';

export async function shareText(content: {
  title: string;
  message: string;
}): Promise<void> {
  // An email's subject comes from content.title on Android and options.subject on iOS.
  await Share.share(content, { subject: content.title });
}
