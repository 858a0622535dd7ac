import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { createQueryClient } from '@/services/api/queryClient';

import { createFakeServices } from './fakes/services';

const Stack = createNativeStackNavigator();

/**
 * Renders one screen in English inside the real providers.
 * `onNavigate` receives the name and params of each navigation to another screen.
 */
export async function renderScreen(component, { params, services = createFakeServices() } = {}) {
  const onNavigate = jest.fn();
  const queryClient = createQueryClient(services.files);
  const view = await render(
    <AppProviders services={services} queryClient={queryClient}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) =>
          onNavigate(payload?.name ?? type, payload?.params)
        }
      >
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={component} initialParams={params} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, queryClient, onNavigate, unmount: view.unmount };
}
