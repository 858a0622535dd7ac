import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '@/components';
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
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={component} initialParams={params} />
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, queryClient, onNavigate, unmount: view.unmount };
}
