import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from './connectivitySlice';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** True without a network, and while the API is unreachable over one. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
