export { default } from "../src/components/NotFound";
