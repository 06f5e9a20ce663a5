import { useLayoutEffect } from "react";
import { holdOwnWindow } from "../services/audio/foreground";

/** For a component that shows a Modal, so that a take does not count it as an interruption. */
export const useOwnWindow = () => useLayoutEffect(holdOwnWindow, []);
