export { default } from "../../src/components/profile/Profile";
