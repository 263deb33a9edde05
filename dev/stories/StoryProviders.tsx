import type { ReactElement, ReactNode } from 'react';
import { OverlayHost } from '../../src/components/modals/OverlayHost';
import { DependenciesContext } from '../../src/contexts/DependenciesContext';
import { TodayContext } from '../../src/contexts/TodayContext';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { STORY_TODAY } from './storyProps';

interface StoryProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Everything that a view needs. It has no repository and no navigator. */
export function StoryProviders({
  dependencies,
  children,
}: StoryProvidersProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ThemeProvider>
        <TodayContext value={STORY_TODAY}>
          <OverlayHost>{children}</OverlayHost>
        </TodayContext>
      </ThemeProvider>
    </DependenciesContext>
  );
}
