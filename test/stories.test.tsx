import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { StoryProviders } from '../dev/stories/StoryProviders';
import { renderOnPhone } from './renderApp';
import { createTestDependencies } from './testDependencies';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true });
const storyFiles = sourceFiles.filter(file => file.endsWith('.stories.tsx'));

test('every view has a stories file', () => {
  const expectedFiles = sourceFiles
    .filter(file => file.endsWith('.view.tsx'))
    .map(file => file.replace('.view.', '.stories.'));
  expect(storyFiles).toEqual(expect.arrayContaining(expectedFiles));
});

describe.each(storyFiles)('%s', file => {
  const { default: meta, ...stories } = require(
    path.join(SOURCE_DIRECTORY, file),
  );

  test.each(Object.keys(stories))('%s renders with a heading', async name => {
    const story = { ...meta, ...stories[name] };
    const Story = story.render ?? story.component;
    await renderOnPhone(
      <StoryProviders dependencies={await createTestDependencies()}>
        <Story {...meta.args} {...story.args} />
      </StoryProviders>,
    );
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  });
});
