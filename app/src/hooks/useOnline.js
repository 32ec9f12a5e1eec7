import { useReachability } from '../store/online';

export const useOnline = () => useReachability((state) => state.online);
