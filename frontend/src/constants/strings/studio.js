export const zhHant = {
    title: "錄音室",
};

export const en = {
    title: "Studio",
};
