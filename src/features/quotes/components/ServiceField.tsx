import { useState, type ReactElement } from 'react';
import { PickerField } from '../../../components/form/PickerField';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import type { Option } from '../../../components/ui/option';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { areAmountsLocked } from '../../../domain/forms/quoteAmountsForm';
import type { QuoteFormValues } from '../../../domain/forms/quoteForm';
import { describeServiceRates } from '../../../domain/service';
import type { CurrencyCode, Service } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';
import type { QueryState } from '../../../hooks/useQuery';

export interface ServiceFieldProps {
  form: Form<QuoteFormValues>;
  servicesQuery: QueryState<Service[]>;
  onPickService: (service: Service, previousService?: Service) => void;
  onCreateService: () => void;
}

function toServiceOption(
  service: Service,
  currencyCode: CurrencyCode,
): Option<string> {
  const rates =
    service.currencyCode === currencyCode
      ? describeServiceRates(service)
      : `Rates in ${service.currencyCode} are not copied`;
  return {
    value: service.id,
    label: service.name,
    description: service.isSample ? `${rates} · Sample` : rates,
  };
}

/** Shows the copied name, which outlives the service and survives its renaming. */
export function ServiceField({
  form,
  servicesQuery,
  onPickService,
  onCreateService,
}: ServiceFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { serviceId, serviceName, currencyCode } = form.values;
  const services = servicesQuery.status === 'ready' ? servicesQuery.data : [];
  const activeServices = services.filter(service => service.isActive);
  const findService = (id: string | null): Service | undefined =>
    services.find(service => service.id === id);

  function pickService(id: string): void {
    const service = findService(id);
    if (service) {
      onPickService(service, findService(serviceId));
    }
  }

  function createService(): void {
    setIsOpen(false);
    onCreateService();
  }

  const footer =
    servicesQuery.status === 'error' ? (
      <>
        <Notice tone="danger" message="Could not load your services." />
        <Button label="Retry" onPress={servicesQuery.retry} />
      </>
    ) : (
      <>
        {activeServices.length === 0 && (
          <Notice
            tone="neutral"
            message="No active services. Save the work you offer with its usual rates, and it fills them in here."
          />
        )}
        <Button
          variant="secondary"
          icon="plus"
          label="New service"
          onPress={createService}
        />
      </>
    );

  return (
    <>
      <PickerField
        label="Service"
        text={serviceName || null}
        isDisabled={areAmountsLocked(form.values)}
        onPress={() => setIsOpen(true)}
        onClear={() => form.setValues({ serviceId: null, serviceName: '' })}
      />
      {isOpen && (
        <OptionSheet
          label="Choose a service"
          options={activeServices.map(service =>
            toServiceOption(service, currencyCode),
          )}
          value={serviceId}
          footer={footer}
          onChange={pickService}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
