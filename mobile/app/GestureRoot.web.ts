// Gesture Handler needs no root in a browser, which keeps it out of the first download.
export { Fragment as GestureRoot } from "react";
