import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { buildLink } from "@/app/screenLink";
import { TextLink } from "@/components/ui/TextLink";

const Stack = createNativeStackNavigator();

test.each([
  ["another player opens above the current one", "2", ["1", "2"]],
  ["the current player opens no second copy", "1", ["1"]],
])("a link to %s", async (_description, playerId, expectedIds) => {
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Player" initialParams={{ playerId: "1" }}>
          {() => <TextLink link={buildLink("Player", { playerId })}>Open</TextLink>}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(await screen.findByText("Open"));
  const { routes } = navigationRef.getRootState();
  expect(routes.map(({ params }) => params.playerId)).toEqual(expectedIds);
});
