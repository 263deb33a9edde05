import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../../test/inMemoryRepository';
import { buildProject } from '../../../test/records';
import { settleApp } from '../../../test/userActions';
import { RepositoryContext } from '../../contexts/RepositoryContext';
import { usePagedQuery } from '../usePagedQuery';
import { useQuery } from '../useQuery';

async function renderQuery(
  useHook,
  read,
  { projectCount = 0, navigation = undefined } = {},
) {
  const repository = await createInMemoryRepository();
  for (let index = 0; index < projectCount; index++) {
    await repository.projects.save(buildProject());
  }
  jest.useFakeTimers();
  const wrapper = ({ children }) => (
    <RepositoryContext value={repository}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </RepositoryContext>
  );
  const hook = renderHook(useHook, { wrapper, initialProps: read });
  await settleApp();
  async function saveProject() {
    await act(() => repository.projects.save(buildProject()));
    await settleApp();
  }
  return { ...hook, saveProject };
}

function createHiddenScreen() {
  let isFocused = false;
  let focusListener;
  return {
    isFocused: () => isFocused,
    addListener(_event, listener) {
      focusListener = listener;
    },
    focus() {
      isFocused = true;
      focusListener();
    },
  };
}

describe('useQuery', () => {
  test('ignores a reply that arrives after a newer one', async () => {
    let resolveOlder;
    const { result, rerender } = await renderQuery(
      useQuery,
      () => new Promise(resolve => (resolveOlder = resolve)),
    );
    rerender(async () => 'newer');
    await settleApp();
    await act(async () => resolveOlder('older'));
    expect(result.current.data).toBe('newer');
  });

  test('does not read on a commit while its screen is hidden', async () => {
    const read = jest.fn(async () => null);
    const { saveProject } = await renderQuery(useQuery, read, {
      navigation: createHiddenScreen(),
    });
    await saveProject();
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('reads once when its screen is shown after several commits', async () => {
    const read = jest.fn(async () => null);
    const navigation = createHiddenScreen();
    const { saveProject } = await renderQuery(useQuery, read, { navigation });
    await saveProject();
    await saveProject();
    await act(async () => navigation.focus());
    expect(read).toHaveBeenCalledTimes(2);
  });
});

describe('usePagedQuery', () => {
  const readProjects = ({ projects }, page) => projects.list(page);

  async function renderTwoPages() {
    const hook = await renderQuery(usePagedQuery, readProjects, {
      projectCount: 100,
    });
    await act(async () => {
      hook.result.current.onEndReached();
      hook.result.current.onEndReached();
    });
    await settleApp();
    return hook;
  }

  test('appends one page when the end is reported twice', async () => {
    const { result } = await renderTwoPages();
    expect(new Set(result.current.query.data.map(row => row.id)).size).toBe(60);
  });

  test('keeps the loaded row count after a commit', async () => {
    const { result, saveProject } = await renderTwoPages();
    await saveProject();
    expect(result.current.query.data).toHaveLength(60);
  });
});
