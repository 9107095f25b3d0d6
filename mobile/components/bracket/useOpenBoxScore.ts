import { useNavigation } from "@react-navigation/native";

export function useOpenBoxScore(): (gameId: string) => void {
  const navigation = useNavigation();
  return (gameId) => navigation.navigate("Game", { gameId, tab: "box" });
}
