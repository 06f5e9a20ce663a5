import { fireEvent, screen, within } from "expo-router/testing-library";
import { ScrollView } from "react-native";
import { settle } from "../support/app";
import { scriptOf } from "../support/seeds";
import { openStudio } from "./support";

/** Four paragraphs of 60 characters: a minute at the usual pace. */
export const script = scriptOf(Array(4).fill("話".repeat(60)));
const { scrollTo } = ScrollView.prototype;

export const offset = () => scrollTo.mock.lastCall[0].y;
export const send = (event, y) =>
    fireEvent(screen.getByTestId("teleprompter"), event, { nativeEvent: { contentOffset: { y } } });

export const layOut = async (...heights) => {
    screen
        .getAllByTestId("paragraph")
        .forEach((view, index) =>
            fireEvent(view, "layout", { nativeEvent: { layout: { height: heights[index] } } }),
        );
    await settle(500);
};

export const openLaidOut = async () => {
    await openStudio({ script });
    await layOut(300, 300, 300, 300);
};

/** What each paragraph says, with the teleprompter's own line breaks. */
export const paragraphTexts = () =>
    screen
        .getAllByTestId("paragraph")
        .map((view) => within(view).getAllByText(/./s).at(-1).props.children.join(""));
