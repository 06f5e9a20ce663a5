/** Hands a blob to the browser's downloads. */
export const download = (blob, fileName) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
};

export const saveJsonFile = async (name, text) => {
    download(new Blob([text], { type: "application/json" }), `${name}.json`);
    return true;
};

export const pickFile = () =>
    new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.addEventListener("change", () => resolve(input.files[0] ?? null));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
    });
