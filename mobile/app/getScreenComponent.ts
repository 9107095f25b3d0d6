// A phone has every screen in its one bundle.
export { requireScreen as getScreenComponent } from "@/app/requireScreen";
