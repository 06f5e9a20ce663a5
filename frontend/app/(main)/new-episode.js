export { default } from "../../src/components/background/NewEpisode";
