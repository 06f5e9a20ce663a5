export const removeAt = (items, at) => items.filter((_, index) => index !== at);

export const insertAt = (items, at, item) => [...items.slice(0, at), item, ...items.slice(at)];

export const moveItem = (items, from, to) => insertAt(removeAt(items, from), to, items[from]);

export const replaceAt = (items, at, value) =>
    items.map((item, index) => (index === at ? value : item));

/** The item with this id becomes `change(item)`. The others keep their identity. */
export const changeById = (items, id, change) =>
    items.map((item) => (item.id === id ? change(item) : item));

/** Each item with its index as `order`. Those that have it already keep their identity. */
export const numbered = (items) =>
    items.map((item, order) => (item.order === order ? item : { ...item, order }));
