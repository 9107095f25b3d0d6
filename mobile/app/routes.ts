import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ParamsByScreen } from "@/app/defineScreen";
import type { STACK_SCREENS, TAB_SCREENS } from "@/app/screenRegistry";

export type TabParams = ParamsByScreen<typeof TAB_SCREENS>;

export type RootStackParams = ParamsByScreen<typeof STACK_SCREENS> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type GameTab = NonNullable<RootStackParams["Game"]["tab"]>;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<"Tabs">
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation()`.
    interface RootParamList extends RootStackParams {}
  }
}
