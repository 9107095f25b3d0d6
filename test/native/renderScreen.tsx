import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { AppProviders } from "@/app/AppProviders";
import { linking } from "@/app/linking";
import { navigationRef } from "@/app/navigationRef";
import { createAppStore } from "@/app/store";
import { createHttpClient } from "@/services/httpClient";

import { createFakeApi } from "../support/fakeApi";

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** The app's HTTP client, with `fakeApi` in place of the network. */
export function createFakeHttpClient(fakeApi) {
  const httpClient = createHttpClient();
  httpClient.defaults.adapter = async (config) => {
    const reply = await fakeApi.handleRequest({
      method: config.method.toUpperCase(),
      url: httpClient.getUri(config),
      headers: config.headers.toJSON(),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    });
    if (reply === null) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const response = {
      config,
      status: reply.status,
      data: JSON.stringify(reply.body),
      headers: {},
    };
    if (reply.status < 400) return response;
    throw new AxiosError(
      `Status ${reply.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
  return httpClient;
}

/** A real store whose requests go to `fakeApi`. */
export function createTestStore(fakeApi = createFakeApi()) {
  return createAppStore(createFakeHttpClient(fakeApi));
}

/** Renders `Component` as a screen with route `params`, after dispatching `actions` to a new store. */
export function renderScreen(Component, { params, fakeApi = createFakeApi(), actions = [] } = {}) {
  const store = createTestStore(fakeApi);
  actions.forEach((action) => store.dispatch(action));
  render(
    <AppProviders store={store}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={Component} initialParams={params} />
        {Object.keys(linking.config.screens).map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
  return { store, fakeApi, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
