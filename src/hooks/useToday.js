import { useStore } from 'zustand';
import { dateOf } from '../domain/progress/dates';
import { useCore } from './useCore';

export const useToday = () => useStore(useCore().stores.time, ({ now }) => dateOf(now));
