import { useAdapters } from '../../data/app-context';

export const useHasWidget = () => useAdapters().widget.homeScreen !== null;
