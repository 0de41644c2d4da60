import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function ScreenFailure({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be shown"
        message="What you have saved is unchanged, and a recording goes on."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
