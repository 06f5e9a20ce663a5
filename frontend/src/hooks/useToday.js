import { useDayStore } from "../context/useDayStore";

/** The present moment. The component is drawn again when the date changes. */
export const useToday = () => {
    useDayStore(({ day }) => day);
    return new Date();
};
