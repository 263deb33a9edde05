import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import {
  getMillisecondsUntilMidnight,
  toCalendarDate,
} from '../domain/calendarDate';
import type { CalendarDate } from '../domain/types';
import { useDependencies } from './DependenciesContext';
import { useRepository } from './RepositoryContext';
import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<CalendarDate | null>(null);

/** Evaluates the date and quote expiry at launch, on return to the foreground and at midnight. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const { getNow } = useDependencies();
  const repository = useRepository();
  const [today, setToday] = useState(() => toCalendarDate(getNow()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshDate(): void {
      const now = getNow();
      const date = toCalendarDate(now);
      setToday(date);
      // A full disk must not block reading. The next refresh repeats the write.
      repository.quotes.expireSentQuotes(date).catch(() => {});
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshDate,
        getMillisecondsUntilMidnight(now),
      );
    }

    refreshDate();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshDate();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [getNow, repository]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
