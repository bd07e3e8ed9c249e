import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { DialogHost } from '../src/components/Dialog';

// The cache's three-week timers would keep Jest running.
afterEach(() => queryClient.clear());

/** Renders a part of the app with the phone's own platform files. */
export function renderOnPhone(part) {
  return render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{part}</NavigationContainer>
      <DialogHost />
    </QueryClientProvider>,
  );
}
