import type { Command } from "commander";

export function registerAccountCommands(program: Command): void {
  void program;
}
