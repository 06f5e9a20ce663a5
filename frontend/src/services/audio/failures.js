import { reportBug } from "../bugs";

/** The host is told of any failure as one of the disk or the microphone, so our own must be loud. */
export const reportIfBug = (error) => {
    if (error instanceof TypeError || error instanceof ReferenceError) reportBug(error);
};
