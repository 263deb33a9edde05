import { AreaFormScreen } from './screens/AreaFormScreen';
import { ProjectDetailScreen } from './screens/ProjectDetailScreen';
import { ProjectFormScreen } from './screens/ProjectFormScreen';
import { RoomFormScreen } from './screens/RoomFormScreen';

export const projectScreens = {
  AreaForm: AreaFormScreen,
  ProjectDetail: ProjectDetailScreen,
  ProjectForm: ProjectFormScreen,
  RoomForm: RoomFormScreen,
};
