import type { PropsWithChildren, ReactElement } from 'react';
import { PageScrollView } from '../../src/components/screen/PageScrollView';
import { Screen } from '../../src/components/screen/Screen';
import { noop } from './storyProps';

/** The screen and scroll view that the project detail puts around a panel. */
export function PanelFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen title="Project" onBack={noop}>
      <PageScrollView>{children}</PageScrollView>
    </Screen>
  );
}
