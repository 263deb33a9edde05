import type { BusinessProfile } from './types';

/**
 * The profile to print on a shared quote or order, or null when it is blank.
 * A sample profile is printed only on a sample.
 */
export function selectPrintedProfile(
  profile: BusinessProfile | null,
  isSampleDocument: boolean,
): BusinessProfile | null {
  if (profile === null || (profile.isSample && !isSampleDocument)) {
    return null;
  }
  const { name, phone, email, quoteTerms } = profile;
  return [name, phone, email, quoteTerms].some(Boolean) ? profile : null;
}
