/**
 * Reports a mistake in the app's own code, where the app has to carry on. It is a red box in
 * development and fails a test. Nothing leaves the phone.
 */
export const reportBug = (error) => console.error(error);
