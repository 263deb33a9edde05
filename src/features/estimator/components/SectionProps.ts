import type { EstimateFormValues } from '../../../domain/forms/estimateFormValues';
import type { Form } from '../../../hooks/useForm';

export interface SectionProps {
  form: Form<EstimateFormValues>;
}
