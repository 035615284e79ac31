import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import type { ComponentType } from 'react';
import { Stack, type RootParamList } from '../../src/navigation/stack';
import { createFakeServices, renderWithProviders, testUser } from '.';

const destinations = ['AddMoney', 'Airtime', 'Electricity', 'Result'] as const;

function BlankScreen() {
  return null;
}

/** Renders a tab's screen, signed in, with a blank screen for each destination. */
export async function renderTabScreen(
  TabScreen: ComponentType,
  services = createFakeServices()
) {
  const navigation = createNavigationContainerRef<RootParamList>();
  const app = await renderWithProviders(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={TabScreen} />
        {destinations.map((name) => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { services, user: testUser }
  );
  return { ...app, navigation };
}
