import {useDispatch, useSelector, useStore} from 'react-redux';

// src/app/store.ts declares these types globally, since no layer may import from above.

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
