/*
 * Each of these runs in the page, and names the elements at fault. Screens under the top one are
 * not displayed, so they have no size and are passed over.
 */

const CONTROLS = "button, input, textarea, [role=button], [role=radio], [data-testid^=drag-]";

/** Controls under 44 pt either way. */
export const smallTargets = (page) =>
    page.locator(CONTROLS).evaluateAll((controls) =>
        controls
            .map((control) => [control, control.getBoundingClientRect()])
            .filter(([, { width, height }]) => width > 0 && Math.min(width, height) < 43.9)
            .map(([control, { width, height }]) => `${control.ariaLabel}: ${width}×${height}`),
    );

/** Whatever reaches past a side of the window, and text that is wider than its own box. */
export const overflows = (page) =>
    page.locator("body *").evaluateAll((elements) =>
        elements
            .filter((element) => {
                const { left, right, width } = element.getBoundingClientRect();
                const { overflowX, textOverflow } = getComputedStyle(element);
                const isOutside = left < -1 || right > innerWidth + 1;
                const holdsText = element.firstChild?.nodeType === Node.TEXT_NODE;
                const isCut =
                    (holdsText || overflowX === "auto") &&
                    textOverflow !== "ellipsis" &&
                    element.scrollWidth > element.clientWidth + 1;
                return width > 0 && element.textContent && (isOutside || isCut);
            })
            .map((element) => element.textContent.slice(0, 40)),
    );
