import type { Insights } from '../services/insights/loadInsights';
import { useGetInsightsQuery } from '../store/api/insightsApi';
import type { QueryState } from '../types/query';
import { useToday } from './useClock';

/** Today's contracts and forecast. All screens share one computation. */
export function useInsights(): QueryState<Insights> {
  return useGetInsightsQuery(useToday());
}
