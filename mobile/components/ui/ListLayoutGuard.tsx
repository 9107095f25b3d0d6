/** On a phone, a covered screen keeps its layout, so a list needs no guard. */
export { Fragment as ListLayoutGuard } from "react";
