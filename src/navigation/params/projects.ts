export type ProjectTab = 'areas' | 'materials' | 'tasks' | 'orders' | 'quotes';

export type ProjectParams = {
  ProjectDetail: { projectId: string; tab?: ProjectTab };
  /** Edits `projectId`, or starts a project from another project's client or an inquiry. */
  ProjectForm:
    | { projectId?: string; sourceProjectId?: string; inquiryId?: string }
    | undefined;
  AreaForm: { projectId: string; areaId?: string; roomId?: string };
  RoomForm: { projectId: string };
};
