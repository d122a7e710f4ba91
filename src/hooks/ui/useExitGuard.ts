import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isActive`, the screen closes only after `confirmExit` resolves to true. */
export function useExitGuard(isActive: boolean, confirmExit: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => {
    void confirmExit().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
