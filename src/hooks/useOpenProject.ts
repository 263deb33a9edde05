import { useNavigation } from '@react-navigation/native';
import type { StackNavigation, StackParams } from '../navigation/types';

type ProjectDetailParams = StackParams['ProjectDetail'];

/** Returns to the project when the current screen was opened from it, instead of pushing a second copy. */
export function useOpenProject(): (params: ProjectDetailParams) => void {
  const navigation = useNavigation<StackNavigation>();

  return params => {
    const openParams = navigation
      .getState()
      .routes.filter(({ name }) => name === 'ProjectDetail')
      .pop()?.params as ProjectDetailParams | undefined;
    if (openParams?.projectId === params.projectId) {
      navigation.popTo('ProjectDetail', params, { merge: true });
    } else {
      navigation.navigate('ProjectDetail', params);
    }
  };
}
