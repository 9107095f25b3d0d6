import type { Command } from "commander";

export function registerFeedCommands(program: Command): void {
  void program;
}
