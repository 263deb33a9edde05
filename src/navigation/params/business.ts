export type BusinessParams = {
  ServiceList: undefined;
  ServiceForm: { serviceId: string } | undefined;
  Company: undefined;
  BusinessProfileForm: undefined;
  InquiryList: undefined;
  InquiryForm: { inquiryId: string } | undefined;
  Settings: undefined;
};
