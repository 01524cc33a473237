import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For event handlers, which need the state as it is then and not as it was rendered. */
export function useGetState(): () => RootState {
  return useStore<RootState>().getState;
}
