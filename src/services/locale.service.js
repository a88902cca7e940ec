import { getCalendars } from 'expo-localization';

export const createLocale = () => ({
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? true,
});
