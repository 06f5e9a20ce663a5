const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = named("button");
export const field = named("textbox");
export const choice = named("radio");

/** Text on the top screen: the screens under it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** A card of the Library or the hub, by how its label begins. */
export const card = (page, start) => page.getByRole("button", { name: new RegExp(`^${start}`) });

export const answerDialog = (page, label) => button(page.getByRole("dialog"), label).click();

export const clipboardText = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Opens New episode from a fresh install and types each of `fields`, by label. */
export const fillNewEpisode = async (page, fields) => {
    await page.goto("/");
    await button(page, "新增集數").click();
    for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
};

export const swipeLeft = (row) =>
    row.dragTo(row, {
        sourcePosition: { x: 260, y: 30 },
        targetPosition: { x: 80, y: 30 },
        steps: 12,
        force: true,
    });

export const takes = (page) => page.getByRole("list", { name: "錄音檔" }).getByRole("listitem");

export const untilSecond = (page, second) =>
    page.waitForFunction(
        (clock) => document.querySelector("[role=timer]").textContent >= clock,
        `00:${String(second).padStart(2, "0")}`,
        { polling: 100 },
    );

export const recordTake = async (page, seconds) => {
    const before = await takes(page).count();
    await button(page, "錄音").click();
    await untilSecond(page, seconds);
    await button(page, "停止").click();
    await takes(page).nth(before).waitFor();
};
