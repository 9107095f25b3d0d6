import type { DataContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";

/** Makes `email` an admin, creating the account if it has never signed in. */
export async function grantAdminRole(context: DataContext, email: string): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const { id } = await transaction.database
      .insertInto("users")
      .values({ email, role: "admin" })
      .onConflict((conflict) => conflict.column("email").doUpdateSet({ role: "admin" }))
      .returning("id")
      .executeTakeFirstOrThrow();
    transaction.publish(`user:${id}`);
  });
}

/** Makes the admin with `email` a fan. Returns whether there was such an admin. */
export async function revokeAdminRole(context: DataContext, email: string): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    const user = await transaction.database
      .updateTable("users")
      .set({ role: "fan" })
      .where("email", "=", email)
      .where("role", "=", "admin")
      .returning("id")
      .executeTakeFirst();
    if (user) transaction.publish(`user:${user.id}`);
    return user !== undefined;
  });
}
