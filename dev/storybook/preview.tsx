import type { Preview } from '@storybook/react-native-web-vite';
import { Dimensions } from 'react-native';
import '../preview.css';
import { previewDependencies } from '../standIns/previewDependencies';
import { StoryProviders } from '../stories/StoryProviders';

export default {
  parameters: { layout: 'fullscreen' },
  initialGlobals: { fontScale: 1 },
  decorators: [
    (Story, { id, globals }) => {
      // A browser has no system font scale, so the large-text screenshots set one here.
      Dimensions.get('window').fontScale = Number(globals.fontScale);
      return (
        <StoryProviders key={id} dependencies={previewDependencies}>
          <Story />
          <span hidden data-story-id={id} />
        </StoryProviders>
      );
    },
  ],
} satisfies Preview;
