export const zhHant = {
    list: {
        moveUp: (name) => `上移${name}`,
        moveDown: (name) => `下移${name}`,
        remove: (name) => `移除${name}`,
    },
};

export const en = {
    list: {
        moveUp: (name) => `Move ${name} up`,
        moveDown: (name) => `Move ${name} down`,
        remove: (name) => `Remove ${name}`,
    },
};
