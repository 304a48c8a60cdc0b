import { createContext, useContext } from 'react';

export interface Place {
  navigation: {
    navigate: (name: string, params?: Record<string, unknown>) => void;
    goBack: () => void;
    setOptions: (options: { title: string }) => void;
  };
  route: { key: string; params: Record<string, string> };
  /** The screen at the bottom of the stack. */
  first: string;
}

export const PlaceContext = createContext<Place>(undefined as never);

export const useNavigation = (): Place['navigation'] => useContext(PlaceContext).navigation;
export const useRoute = (): Place['route'] => useContext(PlaceContext).route;

export function useNavigationState<Value>(
  select: (stack: { routes: { key: string }[] }) => Value,
): Value {
  return select({ routes: [{ key: useContext(PlaceContext).first }] });
}
