import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useServices } from './context';
import { queryClient } from './live';

const mutationKey = ['wipe'];

export const useWipe = () =>
  useMutation({
    mutationKey,
    mutationFn: useServices().ownership.wipe,
    onSettled: () => queryClient.resetQueries(),
  }).mutateAsync;

/** A wipe outlasts its screen: onboarding opens as soon as the settings have gone. */
export const useIsWiping = () => useIsMutating({ mutationKey }) > 0;
