export const removeAt = (items, at) => items.filter((_, index) => index !== at);

export const moveItem = (items, from, to) => {
    const rest = removeAt(items, from);
    return [...rest.slice(0, to), items[from], ...rest.slice(to)];
};

export const replaceAt = (items, at, value) =>
    items.map((item, index) => (index === at ? value : item));

/** The item with this id becomes `change(item)`. The others keep their identity. */
export const changeById = (items, id, change) =>
    items.map((item) => (item.id === id ? change(item) : item));
