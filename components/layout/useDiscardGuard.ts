import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '@/components/ui/confirm-discard';

/** Asks before Back, or the swipe gesture, removes a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
