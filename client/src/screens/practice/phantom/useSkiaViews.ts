import { useQuery } from '@tanstack/react-query';
import { loadSkiaViews } from './loadSkiaViews';

/** `data` holds the components that draw with Skia. It loads once; `refetch` repeats a failed load. */
export function useSkiaViews() {
  const { data, isError, refetch } = useQuery({
    queryKey: ['skiaViews'],
    queryFn: loadSkiaViews,
    staleTime: 'static',
    gcTime: Infinity,
    retry: false,
    structuralSharing: false,
  });
  return { data, isError, refetch };
}
