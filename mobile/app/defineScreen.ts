import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

interface ScreenEntry<Params> {
  /** The module under `screens/`, without its extension. It exports a component of the same name. */
  file: `${string}Screen`;
  /** The address, in both https://<server>/app/<path> and chalkline://app/<path>. */
  path: string;
  /** Converts the params that are not strings from their text in an address. */
  parse?: { [Name in keyof NonNullable<Params>]?: (text: string) => NonNullable<Params>[Name] };
  options?: NativeStackNavigationOptions;
}

/** Declares a screen whose route takes `Params`. */
export function defineScreen<Params extends object | undefined = undefined>(
  entry: ScreenEntry<Params>,
): ScreenEntry<Params> {
  return entry;
}

/** React Navigation's param list for a record of screen entries. */
export type ParamsByScreen<Screens> = {
  [Name in keyof Screens]: Screens[Name] extends ScreenEntry<infer Params> ? Params : never;
};
