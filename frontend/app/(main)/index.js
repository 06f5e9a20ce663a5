export { default } from "../../src/components/library/Library";
