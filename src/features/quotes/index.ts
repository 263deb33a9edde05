import { QuoteDetailScreen } from './screens/QuoteDetailScreen';
import { QuoteFormScreen } from './screens/QuoteFormScreen';

export const quoteScreens = {
  QuoteDetail: QuoteDetailScreen,
  QuoteForm: QuoteFormScreen,
};
