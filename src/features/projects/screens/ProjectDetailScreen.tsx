import {
  useCallback,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { describeProjectDeletion } from '../../../domain/projectText';
import type { Area, Room } from '../../../domain/types';
import { useAction } from '../../../hooks/useAction';
import { useDeletion } from '../../../hooks/useDeletion';
import { useQuery } from '../../../hooks/useQuery';
import type { ProjectTab } from '../../../navigation/params/projects';
import type { StackScreenProps } from '../../../navigation/types';
import { RoomMenu } from '../components/RoomMenu';
import { MaterialsPanel } from '../job/components/MaterialsPanel';
import { OrdersPanel } from '../job/components/OrdersPanel';
import { TasksPanel } from '../job/components/TasksPanel';
import { readProjectDetail, type ProjectDetail } from '../readProjectDetail';
import { ProjectDetailView } from './ProjectDetailScreen.view';

const JOB_PANELS: Partial<
  Record<ProjectTab, ComponentType<{ projectId: string }>>
> = {
  materials: MaterialsPanel,
  tasks: TasksPanel,
  orders: OrdersPanel,
};

export function ProjectDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId, tab = 'areas' } = route.params;
  const runAction = useAction();
  const deleteRecord = useDeletion();
  const [roomMenu, setRoomMenu] = useState<{
    room: Room;
    areas: Area[];
  } | null>(null);
  const query = useQuery<ProjectDetail | null>(
    useCallback(
      repository => readProjectDetail(repository, projectId),
      [projectId],
    ),
  );
  const JobPanel = JOB_PANELS[tab];

  function deleteProject({ counts }: ProjectDetail): void {
    void deleteRecord({
      noun: 'project',
      message: describeProjectDeletion(counts),
      write: ({ projects }) => projects.remove(projectId),
      onDeleted: navigation.goBack,
    });
  }

  return (
    <>
      <ProjectDetailView
        query={query}
        tab={tab}
        jobPanel={JobPanel && <JobPanel projectId={projectId} />}
        areaActions={{
          onAddRoom: () => navigation.navigate('RoomForm', { projectId }),
          onAddArea: () => navigation.navigate('AreaForm', { projectId }),
          onOpenArea: areaId =>
            navigation.navigate('AreaForm', { projectId, areaId }),
          onOpenRoomMenu: (room, areas) => setRoomMenu({ room, areas }),
        }}
        quoteActions={{
          onCreateQuote: () => navigation.navigate('QuoteForm', { projectId }),
          onOpenQuote: quoteId =>
            navigation.navigate('QuoteDetail', { quoteId }),
          onOpenCalculation: calculationId =>
            navigation.navigate('CalculationDetail', { calculationId }),
        }}
        onTabChange={nextTab => navigation.setParams({ tab: nextTab })}
        onStageChange={stage =>
          runAction(({ projects }) => projects.setStage(projectId, stage))
        }
        onEdit={() => navigation.navigate('ProjectForm', { projectId })}
        onEstimate={() => navigation.navigate('Estimator', { projectId })}
        onCreateForClient={() =>
          navigation.navigate('ProjectForm', { sourceProjectId: projectId })
        }
        onDelete={deleteProject}
        onBack={navigation.goBack}
      />
      {roomMenu && (
        <RoomMenu
          {...roomMenu}
          onAddArea={roomId =>
            navigation.navigate('AreaForm', { projectId, roomId })
          }
          onClose={() => setRoomMenu(null)}
        />
      )}
    </>
  );
}
