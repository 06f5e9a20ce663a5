export { default } from "../../src/components/paywall/Paywall";
