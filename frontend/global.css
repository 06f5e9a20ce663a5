@tailwind base;
@tailwind components;
@tailwind utilities;

/* A multiline field grows with its text in a browser, as it does on a phone. */
textarea {
    field-sizing: content;
}

body {
    background-color: theme("colors.page");
    color-scheme: dark;
}
