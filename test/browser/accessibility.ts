import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

export async function expectNoSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
