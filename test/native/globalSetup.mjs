import { tsImport } from "tsx/esm/api";

export default async function setUpNativeTests() {
  const setup = await tsImport("../support/responseSchemaSetup.ts", import.meta.url);
  await setup.default();
}
