import { randomBytes } from "node:crypto";

import { executeOnServer } from "../../dev/server/localDatabase";

/** The test runners' global setup. Names this run's template databases, and drops them afterwards. */
export default function setUpTemplates() {
  const prefix = `chalkline_template_${randomBytes(6).toString("hex")}`;
  process.env.TEMPLATE_DATABASE_PREFIX = prefix;
  return async () => {
    const templates = await executeOnServer(
      `select datname from pg_database where starts_with(datname, '${prefix}')`,
    );
    for (const { datname } of templates) {
      await executeOnServer(`drop database ${datname} with (force)`);
    }
  };
}
