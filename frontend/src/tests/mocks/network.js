const listeners = new Set();

export const network = {
    isConnected: true,
    /** What NetInfo was configured with. */
    configuration: null,
    setConnected(isConnected) {
        network.isConnected = isConnected;
        listeners.forEach((listener) => listener({ isConnected }));
    },
};

export const netInfo = {
    configure: (configuration) => {
        network.configuration = configuration;
    },
    addEventListener: (listener) => {
        listeners.add(listener);
        listener({ isConnected: network.isConnected });
        return () => listeners.delete(listener);
    },
};
