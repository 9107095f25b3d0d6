import { useNavigation } from "@react-navigation/native";

/** Returns a function that closes any pushed screens and selects the Scores tab. */
export function useOpenScores(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Tabs", { screen: "Scores" }, { pop: true });
}
