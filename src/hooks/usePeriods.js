import { useState } from 'react';
import { pageCountOf, periodOf } from '../domain/progress/periods';
import { useToday } from './useToday';

/** The unit and the page that a screen's graphs share, so that they turn their pages together. */
export function usePeriods(firstDate, firstUnit) {
  const today = useToday();
  const [{ unit, page }, setView] = useState({ unit: firstUnit, page: 0 });
  const pageCount = pageCountOf(unit, firstDate, today);

  return {
    unit,
    pageCount,
    page: Math.min(page, pageCount - 1),
    periodAt: (index) => periodOf(unit, index, today),
    setUnit: (next) => setView({ unit: next, page: 0 }),
    setPage: (next) => setView({ unit, page: next }),
  };
}
