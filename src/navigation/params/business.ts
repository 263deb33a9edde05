import type { CompanyTextKey } from '../../domain/types';

export type BusinessParams = {
  ServiceList: undefined;
  ServiceForm: { serviceId: string } | undefined;
  Company: undefined;
  BusinessProfileForm: undefined;
  TimelineEntryForm: { entryId: string } | undefined;
  TeamRoleForm: { roleId: string } | undefined;
  CompanyTextForm: { textKey: CompanyTextKey };
  InquiryList: undefined;
  InquiryForm: { inquiryId: string } | undefined;
  /** `isJustSaved` shows the confirmation that nothing was sent. */
  InquiryDetail: { inquiryId: string; isJustSaved?: boolean };
  Settings: undefined;
};
