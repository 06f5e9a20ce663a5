export { default } from "../../src/components/settings/Settings";
