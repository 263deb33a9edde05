import type { Repository } from '../../data/repository';
import type { ProjectReference } from '../../domain/project';
import type { QuoteProject } from '../../domain/quoteEstimates';
import type { Quote, Service } from '../../domain/types';
import type { QuoteParams } from '../../navigation/params/quotes';

/** The records that the quote form starts from. */
export interface QuoteSources {
  quote?: Quote;
  project: QuoteProject | null;
  service: Service | null;
}

export async function readQuoteProject(
  { areas, calculations }: Repository,
  { id, title, clientName }: ProjectReference,
): Promise<QuoteProject> {
  return {
    id,
    title,
    clientName,
    areas: await areas.listByProject(id),
    estimates: await calculations.listByProject(id),
  };
}

/** Resolves to null when the quote to edit was deleted. */
export async function readQuoteSources(
  repository: Repository,
  { quoteId, projectId, serviceId }: QuoteParams['QuoteForm'] = {},
): Promise<QuoteSources | null> {
  const quote = quoteId ? await repository.quotes.get(quoteId) : undefined;
  if (quote === null) {
    return null;
  }
  const linkedId = quote ? quote.projectId : projectId;
  const project = linkedId ? await repository.projects.get(linkedId) : null;
  return {
    quote,
    project: project && (await readQuoteProject(repository, project)),
    service: serviceId ? await repository.services.get(serviceId) : null,
  };
}
