const zustand = jest.requireActual("zustand");

const resets = [];

/** zustand's `create`, remembering how to build each store anew. */
export const create = (initialize) => {
    const store = zustand.create(initialize);
    resets.push(() => store.setState(initialize(store.setState, store.getState, store), true));
    return store;
};

/** Puts every store back as a new process would have it. Plain module variables are not reset. */
export const wipeMemory = () => resets.forEach((reset) => reset());
