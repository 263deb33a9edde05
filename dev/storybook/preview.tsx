import type { Preview } from '@storybook/react-native-web-vite';
import { Dimensions } from 'react-native';
import '../preview.css';
import { previewDependencies } from '../standIns/previewDependencies';
import { StoryProviders } from '../stories/StoryProviders';

let fontScale = 1;

// A browser has no system font scale, and resets this one on each resize.
function applyFontScale(): void {
  Dimensions.get('window').fontScale = fontScale;
}
Dimensions.addEventListener('change', applyFontScale);

export default {
  parameters: { layout: 'fullscreen' },
  initialGlobals: { fontScale: 1 },
  decorators: [
    (Story, { id, globals }) => {
      fontScale = Number(globals.fontScale);
      applyFontScale();
      return (
        <StoryProviders key={id} dependencies={previewDependencies}>
          <Story />
          <span hidden data-story-id={id} />
        </StoryProviders>
      );
    },
  ],
} satisfies Preview;
