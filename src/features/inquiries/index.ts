import { InquiryDetailScreen } from './screens/InquiryDetailScreen';
import { InquiryFormScreen } from './screens/InquiryFormScreen';
import { InquiryListScreen } from './screens/InquiryListScreen';

export const inquiryScreens = {
  InquiryDetail: InquiryDetailScreen,
  InquiryForm: InquiryFormScreen,
  InquiryList: InquiryListScreen,
};
