import type { Repository } from '../../data/repository';
import type { Inquiry, Project } from '../../domain/types';

export interface InquiryWithProject {
  inquiry: Inquiry;
  project: Project | null;
}

export async function readInquiry(
  { inquiries, projects }: Repository,
  inquiryId: string,
): Promise<InquiryWithProject | null> {
  const inquiry = await inquiries.get(inquiryId);
  if (!inquiry) {
    return null;
  }
  const project = inquiry.projectId
    ? await projects.get(inquiry.projectId)
    : null;
  return { inquiry, project };
}
