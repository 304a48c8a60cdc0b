import { useAppDispatch, useAppSelector } from '../../../hooks/use-store';
import { keys } from '../../../platform/shortcuts';
import { staffChose } from '../../../store/staff-choices';
import { useIsWide } from '../../../theme/theme';

export function useKeysSetting(): { on: boolean; set: (on: boolean) => void } {
  const dispatch = useAppDispatch();
  return {
    on: useAppSelector(state => !state.staffChoices?.keysOff),
    set: on => void dispatch(staffChose({ keysOff: !on })),
  };
}

export function useKeysOn(): boolean {
  const { on } = useKeysSetting();
  return useIsWide() && keys.hasShortcuts && on;
}

/** Adds its key to a button's label while the keys are on. */
export function useKeyLabel(): (label: string, key: string) => string {
  const on = useKeysOn();
  return (label, key) => (on ? `${label} (${key})` : label);
}
